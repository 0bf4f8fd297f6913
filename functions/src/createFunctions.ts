import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { createCallable } from './callable/createCallable';
import { COLLECTIONS } from './collections';
import type { FunctionDependencies, ServerContext } from './dependencies';

/** The longest that an event function may run. */
const JOB_TIMEOUT_SECONDS = 540;

/** Every trigger is idempotent, so a failed or timed-out event is delivered again. */
function buildTriggerOptions(collectionName: string) {
  return { document: `${collectionName}/{id}`, retry: true, timeoutSeconds: JOB_TIMEOUT_SECONDS };
}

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
    requestCode: createCallable(async (request) =>
      (await import('./callable/signIn')).requestCode(context, request),
    ),
    verifyCode: createCallable(async (request) =>
      (await import('./callable/signIn')).verifyCode(context, request),
    ),
    searchListings: createCallable(async ({ data }) =>
      (await import('./callable/searchListings')).searchListings(context.firestore, data),
    ),
    deleteStore: createCallable(async (request) =>
      (await import('./callable/deletion')).deleteStore(context, request),
    ),
    deleteAccount: createCallable(async (request) =>
      (await import('./callable/deletion')).deleteAccount(context, request),
    ),

    onItemWritten: onDocumentWritten(buildTriggerOptions(COLLECTIONS.items), async (event) => {
      const { handleItemWritten } = await import('./triggers/itemWritten');
      if (event.data) await handleItemWritten(context, event.data);
    }),
    onStoreWritten: onDocumentWritten(buildTriggerOptions(COLLECTIONS.stores), async (event) => {
      const { handleStoreWritten } = await import('./triggers/storeWritten');
      if (event.data) await handleStoreWritten(context, event.data);
    }),
    onSellerWritten: onDocumentWritten(buildTriggerOptions(COLLECTIONS.sellers), async (event) => {
      const { handleSellerWritten } = await import('./triggers/sellerWritten');
      if (event.data) await handleSellerWritten(context, event.data);
    }),
    onReportCreated: onDocumentCreated(buildTriggerOptions(COLLECTIONS.reports), async (event) => {
      const { handleReportCreated } = await import('./triggers/reportCreated');
      if (event.data) await handleReportCreated(context, event.data);
    }),

    maintenance: onSchedule(
      { schedule: 'every 30 minutes', timeoutSeconds: JOB_TIMEOUT_SECONDS },
      async () => (await import('./scheduled/maintenance')).runMaintenance(context, Date.now()),
    ),

    media: onRequest({ concurrency: 8 }, async (request, response) => {
      const { handleMediaRequest } = await import('./http/media');
      const { status, body } = await handleMediaRequest(context, request);
      response.status(status).json(body);
    }),
    web: onRequest(async (request, response) =>
      (await import('./http/web')).handleWebRequest(context, request, response),
    ),
  };
}
