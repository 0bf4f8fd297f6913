export type PhotoErrorCode = 'gallery_denied' | 'unreadable' | 'storage_failed';

/** Whether an Expo module failed to write a file. Android names a full disk only in the message. */
export function isWriteError(error: unknown): boolean {
  const { code = '', message = '' } = error as { code?: string; message?: string };
  return code.includes('WRITE') || message.includes('ENOSPC');
}
