import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import type { FunctionDependencies, ServerContext } from './dependencies';

/**
 * Defines every function. Each handler is imported on its first invocation, so that an instance
 * loads only the packages and data that its own function uses.
 */
export function createFunctions({ globalOptions, loadRuntimeDependencies }: FunctionDependencies) {
  setGlobalOptions({ memory: '512MiB', maxInstances: 20, ...globalOptions });

  let context: ServerContext;
  onInit(() => {
    const runtimeDependencies = loadRuntimeDependencies();
    const app = initializeApp();
    context = { ...runtimeDependencies, firestore: getFirestore(app), auth: getAuth(app) };
  });

  return {
    requestCode: onCall(async (request) =>
      (await import('./callable/signIn')).requestCode(context, request),
    ),
    verifyCode: onCall(async (request) =>
      (await import('./callable/signIn')).verifyCode(context, request),
    ),
    deleteStore: onCall(async (request) =>
      (await import('./callable/deletion')).deleteStore(context, request),
    ),
    deleteAccount: onCall(async (request) =>
      (await import('./callable/deletion')).deleteAccount(context, request),
    ),

    media: onRequest({ concurrency: 8 }, async (request, response) => {
      const { handleMediaRequest } = await import('./http/media');
      const { status, body } = await handleMediaRequest(context, request);
      response.status(status).json(body);
    }),
  };
}
