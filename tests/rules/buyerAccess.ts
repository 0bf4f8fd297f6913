import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';

import { getEmulatorPorts, readEmulatorAddress } from '@/dev/emulators/emulatorAddress';
import { createIsolatedProject } from '@/tests/support/admin';
import { addTeardownTask } from '@/tests/support/teardown';

export const DEVICE_ID = 'ownerDevice';
export const OTHER_DEVICE_ID = 'otherDevice';

/** Every caller of `createBuyerProject` but the owner. */
export const NON_OWNERS = ['anotherDevice', 'seller', 'signedOutUser'] as const;

setLogLevel('silent');

/** Returns a project without triggers, and a client for each kind of caller. */
export function createBuyerProject() {
  const { projectId, firestore: adminFirestore } = createIsolatedProject();
  const address = readEmulatorAddress();

  function connectClient(mockUserToken?: { sub: string; seller?: boolean }) {
    const app = initializeApp({ projectId }, randomUUID());
    addTeardownTask(() => deleteApp(app));
    const firestore = getFirestore(app);
    const port = getEmulatorPorts(address).firestore;
    connectFirestoreEmulator(firestore, address.host, port, { mockUserToken });
    return firestore;
  }

  return {
    adminFirestore,
    owner: connectClient({ sub: DEVICE_ID }),
    anotherDevice: connectClient({ sub: OTHER_DEVICE_ID }),
    seller: connectClient({ sub: 'seller-1', seller: true }),
    signedOutUser: connectClient(),
  };
}
