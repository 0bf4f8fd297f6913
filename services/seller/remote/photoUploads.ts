import { z } from 'zod';

import { buildMediaPath } from '@/domain/links';
import { MediaRejectedError, type MediaErrorCode } from '@/domain/media';

import { createConnectivity } from '../../connectivity';
import { createOutbox, OperationRejectedError } from '../../outbox/outbox';
import type { ServiceContext } from '../../serviceContext';
import type { AccountStorage } from '../local/accountStorage';
import type { PhotoFiles } from '../local/photoFiles';
import type { RejectionCode } from '../sellerState';

const UPLOAD_TIMEOUT_MS = 120_000;

const REJECTION_CODES: Partial<Record<MediaErrorCode, RejectionCode>> = {
  invalid_request: 'photo_rejected',
  upload_too_large: 'photo_rejected',
  not_an_image: 'photo_rejected',
  image_too_large: 'photo_rejected',
  upload_limit_reached: 'upload_limit',
};

const uploadSchema = z.object({ photo_id: z.string(), store_id: z.string() });

/** A second outbox, so that a slow photo never delays a sale. An entry's id is its photo's. */
export function createPhotoUploads(
  { mediaStore, fileStore }: ServiceContext,
  storage: AccountStorage,
  photoFiles: PhotoFiles,
) {
  // A failed upload must not mark the phone offline: the next Firestore response would count as a
  // reconnection and retry it at once, in a loop.
  const { runRequest } = createConnectivity();

  async function getRejectionCode(error: unknown, fileUri: string) {
    if (error instanceof MediaRejectedError) return REJECTION_CODES[error.errorCode];
    return fileStore.readBytes(fileUri).then(
      () => undefined,
      () => 'photo_rejected' as const,
    );
  }

  async function uploadPhoto({ photo_id, store_id }: z.infer<typeof uploadSchema>) {
    const fileUri = photoFiles.getFileUri(photo_id);
    const request = () => mediaStore.upload(fileUri, buildMediaPath(store_id, photo_id));
    try {
      const uploadedUrl = photoFiles.getPhoto(photo_id)?.url;
      return { photo_id, url: uploadedUrl ?? (await runRequest(request, UPLOAD_TIMEOUT_MS)) };
    } catch (error) {
      const rejectionCode = await getRejectionCode(error, fileUri);
      throw rejectionCode ? new OperationRejectedError(rejectionCode) : error;
    }
  }

  return createOutbox({
    storage,
    keyPrefix: 'uploads/',
    operationSchema: uploadSchema,
    resultSchema: z.object({ photo_id: z.string(), url: z.string() }),
    send: uploadPhoto,
    saveResult: ({ photo_id, url }) => photoFiles.recordUpload(photo_id, url),
    dependsOn: () => false,
  });
}
