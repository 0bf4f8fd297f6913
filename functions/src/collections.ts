import { COLLECTIONS as SHARED_COLLECTIONS } from '@/domain/collections';

/** The shared collections, and those that only the server writes and the app does not query. */
export const COLLECTIONS = {
  ...SHARED_COLLECTIONS,
  searchEntries: 'search_entries',
  signInCodes: 'sign_in_codes',
  suspendedNumbers: 'suspended_numbers',
  rateLimits: 'rate_limits',
  mediaFiles: 'media_files',
  reportTallies: 'report_tallies',
  pushTickets: 'push_tickets',
  unsentPushes: 'unsent_pushes',
  retiredIds: 'retired_ids',
} as const;

export function getDocumentReference(
  firestore: FirebaseFirestore.Firestore,
  collectionKey: keyof typeof COLLECTIONS,
  id: string,
) {
  return firestore.collection(COLLECTIONS[collectionKey]).doc(id);
}
