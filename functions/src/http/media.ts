import type { Request } from 'firebase-functions/https';

import { getMediaStoreId, MediaRejectedError, type MediaErrorCode } from '@/domain/media';

import type { ServerContext } from '../dependencies';
import { encodePhoto } from '../media/encodePhoto';
import { savePhoto } from '../media/mediaStorage';
import { deleteUnusedPhotos } from '../media/photoCleanup';
import { verifyMediaOwner } from '../media/verifyMediaOwner';

type MediaRequest = Pick<Request, 'method' | 'path' | 'headers'> & { rawBody?: Buffer };

const HTTP_STATUSES: Record<MediaErrorCode, number> = {
  invalid_request: 400,
  unauthenticated: 401,
  account_inactive: 403,
  not_store_owner: 403,
  upload_too_large: 413,
  not_an_image: 415,
  image_too_large: 422,
  upload_limit_reached: 429,
};

async function authenticateSeller({ auth }: ServerContext, authorization = ''): Promise<string> {
  const token = await auth.verifyIdToken(authorization.replace(/^Bearer /, '')).catch(() => null);
  if (token?.seller === true) return token.uid;
  throw new MediaRejectedError(
    'unauthenticated',
    'Authorization must hold the ID token of a seller',
  );
}

async function uploadOrDeletePhoto(context: ServerContext, request: MediaRequest): Promise<object> {
  const { firestore } = context;
  const mediaPath = request.path.slice(1);
  if (!['POST', 'DELETE'].includes(request.method) || !getMediaStoreId(mediaPath)) {
    throw new MediaRejectedError(
      'invalid_request',
      'expected POST or DELETE of /<storeId>/<photoId>',
    );
  }
  const sellerId = await authenticateSeller(context, request.headers.authorization);
  await verifyMediaOwner(firestore, firestore, sellerId, mediaPath);

  if (request.method === 'DELETE') {
    await deleteUnusedPhotos(firestore, [mediaPath]);
    return {};
  }
  const photo = await encodePhoto(request.rawBody ?? Buffer.alloc(0));
  return { url: await savePhoto(context, sellerId, mediaPath, photo) };
}

/** POST stores the JPEG in the body. DELETE removes a photo that nothing uses any more. */
export async function handleMediaRequest(
  context: ServerContext,
  request: MediaRequest,
): Promise<{ status: number; body: object }> {
  try {
    return { status: 200, body: await uploadOrDeletePhoto(context, request) };
  } catch (error) {
    if (!(error instanceof MediaRejectedError)) throw error;
    const { errorCode, message } = error;
    return { status: HTTP_STATUSES[errorCode], body: { errorCode, message } };
  }
}
