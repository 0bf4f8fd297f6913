import type { KeyValueStorage } from '../../dependencies';
import { getAccountKeyPrefix } from '../../storageKeys';
import type { ValueStorage } from '../../versionedStorage';

export interface AccountStorage extends ValueStorage, Pick<KeyValueStorage, 'getAllKeys'> {
  /** Waits for the writes in flight and rejects later ones, so none can follow an erasure. */
  close(): Promise<void>;
}

/** Scopes `storage` to the keys of one account. */
export function createAccountStorage(storage: KeyValueStorage, accountId: string): AccountStorage {
  const prefix = getAccountKeyPrefix(accountId);
  const runningWrites = new Set<Promise<void>>();
  let isClosed = false;

  async function runWrite(key: string, write: () => Promise<void>) {
    if (isClosed) throw new Error(`cannot write ${prefix}${key}: the account's storage is closed`);
    const runningWrite = write();
    runningWrites.add(runningWrite);
    await runningWrite.finally(() => runningWrites.delete(runningWrite));
  }

  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => runWrite(key, () => storage.setItem(prefix + key, value)),
    removeItem: (key) => runWrite(key, () => storage.removeItem(prefix + key)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async close() {
      isClosed = true;
      await Promise.allSettled(runningWrites);
    },
  };
}
