import { collection, doc, type DocumentSnapshot, type Firestore } from 'firebase/firestore/lite';

import { RECORD_SCHEMAS, type RecordKind, type RecordOf } from '@/domain/operations/records';

export function getCollection(firestore: Firestore, kind: RecordKind, storeId: string) {
  const isTopLevel = kind === 'stores' || kind === 'items';
  return collection(firestore, isTopLevel ? kind : `stores/${storeId}/${kind}`);
}

export function getReference(firestore: Firestore, kind: RecordKind, storeId: string, id: string) {
  return doc(getCollection(firestore, kind, storeId), id);
}

/** Returns undefined for a document that is missing or invalid. */
export function parseRecord<Kind extends RecordKind>(kind: Kind, snapshot: DocumentSnapshot) {
  return RECORD_SCHEMAS[kind].safeParse(snapshot.data()).data as RecordOf<Kind> | undefined;
}
