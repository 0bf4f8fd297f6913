/** Every stored value carries this version. Raise it only with a tested migration. */
export const STORAGE_FORMAT_VERSION = 1;

/** Prefix of every key that belongs to a seller. Signing out removes all keys under it. */
export function getAccountKeyPrefix(accountId: string): string {
  return `account/${accountId}/`;
}
