import { createIsolatedProject } from './admin';
import { countOperations } from './countOperations';

const { firestore } = createIsolatedProject();
const records = firestore.collection('records');
const [first, second] = [records.doc('first'), records.doc('second')];

beforeAll(() => firestore.batch().set(first, {}).set(second, {}).commit());

test.each([
  ['a document', 1, () => first.get()],
  ['a query', 2, () => records.get()],
  ['an empty query', 1, () => firestore.collection('empty').get()],
  ['a count', 1, () => records.count().get()],
  ["a transaction's document", 1, () => firestore.runTransaction((each) => each.get(first))],
  ["a transaction's query", 2, () => firestore.runTransaction((each) => each.get(records))],
])('reading %s counts as %i', async (_name, readCount, task) => {
  expect(await countOperations(task)).toEqual({ readCount, writeCount: 0 });
});

test.each([
  ['a reference', () => first.set({})],
  ['a transaction', () => firestore.runTransaction(async (each) => each.set(first, {}))],
  [
    'a BulkWriter',
    () => {
      const writer = firestore.bulkWriter();
      return Promise.all([writer.set(first, {}), writer.close()]);
    },
  ],
])('a write through %s counts once', async (_name, task) => {
  expect(await countOperations(task)).toEqual({ readCount: 0, writeCount: 1 });
});
