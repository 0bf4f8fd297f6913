import {
  getMediaPath,
  MediaRejectedError,
  mediaRejectionSchema,
  uploadResponseSchema,
} from '@/domain/media';

import { NetworkError } from '../connectivity';
import type { AppConfig, FileStore, MediaStore } from '../dependencies';
import type { FirebaseClient } from '../firebase/firebaseClient';

/** The production MediaStore. Callers apply the timeout, through `connectivity.runRequest`. */
export function createHttpMediaStore(
  config: AppConfig,
  sellerClient: FirebaseClient,
  fileStore: FileStore,
): MediaStore {
  async function sendRequest(method: string, path: string, body?: Uint8Array<ArrayBuffer>) {
    await sellerClient.auth.authStateReady();
    const user = sellerClient.auth.currentUser;
    if (!user) throw new MediaRejectedError('unauthenticated', 'no seller is signed in');
    const headers = {
      Authorization: `Bearer ${await user.getIdToken()}`,
      ...(body && { 'Content-Type': 'image/jpeg' }),
    };

    let response: Response;
    let responseBody: unknown;
    try {
      response = await fetch(`${config.functionsBaseUrl}/media/${path}`, { method, headers, body });
      // A body that is not JSON comes from a captive portal or a proxy, not from the function.
      responseBody = await response.json();
    } catch (cause) {
      throw new NetworkError(`${method} media/${path} got no response`, { cause });
    }
    if (response.ok) return responseBody;

    const rejection = mediaRejectionSchema.safeParse(responseBody).data;
    if (rejection) throw new MediaRejectedError(rejection.errorCode, rejection.message);
    throw new Error(`${method} media/${path} failed with status ${response.status}`);
  }

  return {
    async upload(localUri, path) {
      const bytes = await fileStore.readBytes(localUri);
      return uploadResponseSchema.parse(await sendRequest('POST', path, bytes)).url;
    },
    async remove(url) {
      const path = getMediaPath(url);
      if (!path) throw new MediaRejectedError('invalid_request', `url is not a photo URL: ${url}`);
      await sendRequest('DELETE', path);
    },
  };
}
