import { z } from 'zod';

import type { ServiceContext } from '../../serviceContext';
import { getAccountKeyPrefix } from '../../storageKeys';
import { readVersionedOrNull, writeVersioned, type ValueStorage } from '../../versionedStorage';
import { createAccountStorage } from './accountStorage';
import { openPhotoFiles } from './photoFiles';

// Firebase Auth asks the server before it reports a stored user, so start-up reads this instead.
const SESSION_KEY = 'seller_session';

const sessionRecordSchema = z.object({
  account: z.object({ id: z.string(), phone: z.string() }),
  /** Set during an erasure, so that the next start finishes one that was interrupted. */
  erasure: z.enum(['store', 'account']).nullable(),
});
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

/** An unreadable record only costs a new sign-in, after which the account's data is found again. */
export function readSessionRecord(storage: ValueStorage): Promise<SessionRecord | null> {
  return readVersionedOrNull(storage, SESSION_KEY, sessionRecordSchema);
}

export function writeSessionRecord(storage: ValueStorage, record: SessionRecord | null) {
  return record ? writeVersioned(storage, SESSION_KEY, record) : storage.removeItem(SESSION_KEY);
}

/** Deletes the account's photo files, then its keys. */
export async function eraseAccountData(context: ServiceContext, accountId: string): Promise<void> {
  const storage = createAccountStorage(context.storage, accountId);
  const photoFiles = await openPhotoFiles(context, { storage, reportUnreadableData() {} });
  await photoFiles.deleteAllFiles();
  const prefix = getAccountKeyPrefix(accountId);
  await context.storage.multiRemove((await storage.getAllKeys()).map((key) => prefix + key));
}
