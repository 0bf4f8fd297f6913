import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore/lite';

import { createFirebaseClient, type FirebaseClient } from '@/services/firebase/firebaseClient';

import { PROJECT_ID } from './emulatorAddress';

const EMULATOR_API_KEY = 'demo-api-key';

// The SDK logs each failed request as an error, which is noise when working offline on purpose.
setLogLevel('silent');

interface EmulatorConnection {
  host: string;
  ports: { firestore: number; auth: number };
  projectId?: string;
}

export function createEmulatorClient(
  appName: string,
  { host, ports, projectId = PROJECT_ID }: EmulatorConnection,
  persistence: Persistence,
): FirebaseClient {
  const options = { projectId, apiKey: EMULATOR_API_KEY };
  const client = createFirebaseClient(appName, options, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  return client;
}
