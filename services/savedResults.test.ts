import { z } from 'zod';

import { createMemoryStorage } from '@/tests/support/memoryStorage';

import { createSavedResults } from './savedResults';

const HOME_KEY = { group: 'listings', name: 'home' };

const getItemKey = (index) => ({ group: 'listing', name: String(index) });

async function writeItems(savedResults, count) {
  for (let index = 0; index < count; index++) await savedResults.write(getItemKey(index), index);
}

test('a result is readable after a restart', async () => {
  const storage = createMemoryStorage();
  await createSavedResults(storage).write(HOME_KEY, [1, 2]);

  expect(await createSavedResults(storage).read(HOME_KEY, z.array(z.number()))).toEqual([1, 2]);
});

test('a result that fails its schema is a miss', async () => {
  const savedResults = createSavedResults(createMemoryStorage());
  await savedResults.write(HOME_KEY, 'text');

  expect(await savedResults.read(HOME_KEY, z.number())).toBeNull();
});

test('the 31st result of a group evicts only the least recently written one', async () => {
  const savedResults = createSavedResults(createMemoryStorage());
  await writeItems(savedResults, 31);

  expect(await savedResults.read(getItemKey(0), z.number())).toBeNull();
  expect(await savedResults.read(getItemKey(1), z.number())).toBe(1);
});

test('a full disk does not fail the request whose result is being saved', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('disk full')),
  };

  await expect(createSavedResults(storage).write(HOME_KEY, 1)).resolves.toBeUndefined();
});

test('a full group evicts nothing from another group', async () => {
  const savedResults = createSavedResults(createMemoryStorage());
  await savedResults.write(HOME_KEY, 1);
  await writeItems(savedResults, 31);

  expect(await savedResults.read(HOME_KEY, z.number())).toBe(1);
});
