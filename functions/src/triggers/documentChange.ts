import { isDeepStrictEqual } from 'node:util';

import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** The payload of a write event. Events arrive at least once and in any order. */
export interface DocumentChange {
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

export function findChangedFields({ before, after }: DocumentChange, fields: string[]): string[] {
  return fields.filter((field) => !isDeepStrictEqual(before.get(field), after.get(field)));
}
