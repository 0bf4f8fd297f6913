import { mock } from 'node:test';

import {
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
  type AggregateField,
  type AggregateQuerySnapshot,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';

import { getAdminClient } from './admin';

type ReadResult =
  | DocumentSnapshot
  | DocumentSnapshot[]
  | QuerySnapshot
  | AggregateQuerySnapshot<{ count: AggregateField<number> }>;

const INDEX_ENTRIES_PER_READ = 1000;

/** Firestore bills at least one read for each query. */
function countBilledReads(result: ReadResult): number {
  if (Array.isArray(result)) return result.length;
  if (result instanceof QuerySnapshot) return Math.max(result.size, 1);
  if ('ref' in result) return 1;
  return Math.max(Math.ceil(result.data().count / INDEX_ENTRIES_PER_READ), 1);
}

export interface OperationCounts {
  readCount: number;
  /** Deletions included. */
  writeCount: number;
}

/** Counts the billed operations that this process makes through the Admin SDK during `task`. */
export async function countOperations(task: () => unknown): Promise<OperationCounts> {
  // firebase-admin exports AggregateQuery only as a type.
  const countQuery = getAdminClient().firestore.collection('any').count();
  // The SDK's other reads and writes, such as those of a DocumentReference, call these methods.
  const readMocks = [
    mock.method(Firestore.prototype, 'getAll'),
    mock.method(Query.prototype, 'get'),
    mock.method(Object.getPrototypeOf(countQuery) as typeof countQuery, 'get'),
    mock.method(Transaction.prototype, 'get'),
    mock.method(Transaction.prototype, 'getAll'),
  ];
  const writeMocks = (['create', 'set', 'update', 'delete'] as const).map((methodName) =>
    mock.method(WriteBatch.prototype, methodName),
  );
  try {
    await task();
    const results = await Promise.all(
      readMocks.flatMap((each) => each.mock.calls.map(({ result }) => result as unknown)),
    );
    return {
      readCount: (results as ReadResult[]).reduce((sum, each) => sum + countBilledReads(each), 0),
      writeCount: writeMocks.reduce((sum, each) => sum + each.mock.callCount(), 0),
    };
  } finally {
    mock.reset();
  }
}
