import type { MediaErrorCode } from '@/domain/media';

/** A rejection of a request to the `media` function. */
export class MediaError extends Error {
  readonly errorCode: MediaErrorCode;

  constructor(errorCode: MediaErrorCode, message: string) {
    super(message);
    this.errorCode = errorCode;
  }
}
