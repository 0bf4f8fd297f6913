import { randomUUID } from 'node:crypto';

import { getAdminClient } from '@/tests/support/admin';

import { fetchRequiredIndexes, findMissingIndexes } from './indexUsage';

// Not createIsolatedProject, whose queries are checked against firestore.indexes.json.
const projectId = `demo-${randomUUID().slice(0, 13)}`;

const city = { fieldPath: 'city', order: 'ASCENDING' };
const category = { fieldPath: 'category', order: 'ASCENDING' };
const price = { fieldPath: 'price', order: 'ASCENDING' };

async function countMissingIndexes(fields, collectionGroup = 'goods') {
  const indexes = [{ collectionGroup, queryScope: 'COLLECTION', fields }];
  const requiredIndexes = await fetchRequiredIndexes(projectId);
  return findMissingIndexes(requiredIndexes, { indexes, fieldOverrides: [] }).length;
}

beforeAll(async () => {
  await getAdminClient(projectId)
    .firestore.collection('goods')
    .where('city', '==', 'Abidjan')
    .where('category', '==', 'food')
    .orderBy('price')
    .get();
});

test('an index serves a query whatever the order of its equality fields', async () => {
  expect(await countMissingIndexes([city, category, price])).toBe(0);
  expect(await countMissingIndexes([category, city, price])).toBe(0);
});

test('an index that lacks a filter field is reported', async () => {
  expect(await countMissingIndexes([city, price])).toBe(1);
});

test('an index in the other sort direction is reported', async () => {
  expect(await countMissingIndexes([city, category, { ...price, order: 'DESCENDING' }])).toBe(1);
});

test('an index whose sort field comes first is reported', async () => {
  expect(await countMissingIndexes([price, city, category])).toBe(1);
});

test('an index of another collection is reported', async () => {
  expect(await countMissingIndexes([city, category, price], 'other_goods')).toBe(1);
});
