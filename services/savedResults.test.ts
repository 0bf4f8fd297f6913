import { z } from 'zod';

import { createMemoryStorage } from '@/tests/support/memoryStorage';

import { createSavedResults } from './savedResults';

test('a result is readable after a restart', async () => {
  const storage = createMemoryStorage();
  await createSavedResults(storage).write('home', [1, 2]);

  expect(await createSavedResults(storage).read('home', z.array(z.number()))).toEqual([1, 2]);
});

test('a result that fails its schema is a miss', async () => {
  const savedResults = createSavedResults(createMemoryStorage());
  await savedResults.write('home', 'text');

  expect(await savedResults.read('home', z.number())).toBeNull();
});

test('the 101st result evicts only the least recently written one', async () => {
  const savedResults = createSavedResults(createMemoryStorage());
  await Promise.all(
    Array.from({ length: 101 }, (_value, index) => savedResults.write(`page${index}`, index)),
  );

  expect(await savedResults.read('page0', z.number())).toBeNull();
  expect(await savedResults.read('page1', z.number())).toBe(1);
});

test('a full disk does not fail the request whose result is being saved', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('disk full')),
  };

  await expect(createSavedResults(storage).write('home', 1)).resolves.toBeUndefined();
});
