import { z } from 'zod';

import { createMemoryStorage } from '@/tests/support/memoryStorage';

import { openTable } from './recordTable';

const rowSchema = z.object({ id: z.string(), text: z.string() });

function setUpTable() {
  const storage = createMemoryStorage();
  const reportUnreadableData = jest.fn();
  const open = () => openTable({ storage, reportUnreadableData }, 'rows', rowSchema);
  return { storage, reportUnreadableData, open };
}

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    id: `${index}`,
    text: 'a'.repeat(1000),
  }));
}

test('a table larger than one storage value is read back whole', async () => {
  const { open } = setUpTable();
  const rows = buildRows(3000);

  await (await open()).update(rows);

  expect((await open()).list()).toEqual(rows);
});

test('an update writes only the page that changes', async () => {
  const { open, storage } = setUpTable();
  const table = await open();
  const rows = buildRows(300);
  await table.update(rows);
  storage.onBeforeWrite = jest.fn();

  await table.update([{ id: '0', text: 'changed' }, { ...rows[299] }]);

  expect(storage.onBeforeWrite.mock.calls).toEqual([['rows/0']]);
});

test('emptying a page keeps the rows of later pages', async () => {
  const { open } = setUpTable();
  const table = await open();
  const rows = buildRows(300);
  await table.update(rows);

  await table.update(
    [],
    rows.slice(0, 299).map((row) => row.id),
  );

  expect((await open()).list()).toEqual([rows[299]]);
});

test('a failed write leaves the table unchanged', async () => {
  const { open, storage } = setUpTable();
  const table = await open();
  storage.onBeforeWrite = () => {
    throw new Error('disk is full');
  };

  await expect(table.update(buildRows(1))).rejects.toThrow('disk is full');

  expect(table.list()).toEqual([]);
});

test.each([
  ['broken JSON', '{"version":1,"value":[{'],
  ['an invalid row', '{"version":1,"value":[{"id":7}]}'],
  ['a newer format', '{"version":2,"value":[]}'],
])('a page with %s is reported and never overwritten', async (_name, storedText) => {
  const { open, storage, reportUnreadableData } = setUpTable();
  storage.values.set('rows/0', storedText);

  await (await open()).update(buildRows(1));

  expect(reportUnreadableData).toHaveBeenCalled();
  expect(storage.values.get('rows/0')).toBe(storedText);
  expect((await open()).list()).toEqual(buildRows(1));
});
