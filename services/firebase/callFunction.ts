import { httpsCallableFromURL } from 'firebase/functions';

import type { ServiceContext } from '../serviceContext';
import type { FirebaseClient } from './firebaseClient';

/** Calls a callable function as the user of `client`. The caller validates the response. */
export async function callFunction(
  { config, connectivity }: ServiceContext,
  client: FirebaseClient,
  functionName: string,
  request: unknown,
): Promise<unknown> {
  const url = `${config.functionsBaseUrl}/${functionName}`;
  const callable = httpsCallableFromURL(client.functions, url);
  const response = await connectivity.runRequest(() => callable(request));
  return response.data;
}
