import { HttpsError, type CallableRequest } from 'firebase-functions/https';

import { deleteSellerAccount, deleteSellerStore } from '../deletion/requestDeletion';
import type { ServerContext } from '../dependencies';

// No active `sellers` record is required: a suspended seller may delete their data, and a call
// that is repeated after a lost response must succeed.
function getSellerId({ auth }: CallableRequest): string {
  if (auth?.token.seller === true) return auth.uid;
  throw new HttpsError('unauthenticated', 'the ID token of a seller is required', {
    errorCode: 'unauthenticated',
  });
}

export async function deleteStore(context: ServerContext, request: CallableRequest): Promise<void> {
  await deleteSellerStore(context, getSellerId(request));
}

export async function deleteAccount(
  context: ServerContext,
  request: CallableRequest,
): Promise<void> {
  await deleteSellerAccount(context, getSellerId(request));
}
