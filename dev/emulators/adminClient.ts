import { Agent } from 'node:http';

import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID, readEmulatorAddress } from './emulatorAddress';

// The Auth emulator can close an idle socket unnoticed while Jest blocks the event loop.
const httpAgent = new Agent({ keepAlive: false });

/** Returns Admin SDK access to the running emulators. Triggers fire only in the default project. */
export function getAdminClient(projectId = PROJECT_ID) {
  // Throws when no emulator is configured, in which case the SDK would contact Google.
  readEmulatorAddress();
  const app =
    getApps().find(({ name }) => name === projectId) ??
    initializeApp({ projectId, httpAgent }, projectId);
  return { app, auth: getAuth(app), firestore: getFirestore(app) };
}
