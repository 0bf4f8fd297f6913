import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';

import { signInAsSeller } from '@/dev/demo/signInAsSeller';
import { createEmulatorClient } from '@/dev/emulators/connectEmulators';
import {
  buildFunctionsBaseUrl,
  getPublicBaseUrl,
  readEmulatorAddress,
} from '@/dev/emulators/emulatorAddress';
import { LOOPBACK_HOST } from '@/dev/emulators/profiles';
import { createFakePushClient } from '@/dev/fakes/fakePushClient';
import { createMemoryAuthPersistence } from '@/dev/fakes/memoryAuthPersistence';
import { createConnectivity } from '@/services/connectivity';
import type { AppDependencies, MediaStore } from '@/services/dependencies';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';
import type { ServiceContext } from '@/services/serviceContext';

import './admin';
import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { startNetworkProxy, type NetworkProxy } from './networkProxy';
import { addTeardownTask } from './teardown';

export interface PhoneOptions {
  /** Replaces the real MediaStore, which posts to the Functions emulator. */
  mediaStore?: MediaStore;
  /** An isolated project, for Firestore only: functions and sign-in stay in the default one. */
  projectId?: string;
}

/** A phone's durable state and the app process that runs on it. */
export interface SimulatedPhone {
  /** What an entry point passes to the app. `restart` replaces it. */
  dependencies: AppDependencies;
  /** The first argument of a service. `restart` replaces it. */
  context: ServiceContext;
  storage: MemoryStorage;
  fileStore: MemoryFileStore;
  network: NetworkProxy;
  push: ReturnType<typeof createFakePushClient>;
  gallery: { isPermissionGranted: boolean; images: Uint8Array[] };
  /** Signs in as `sellerId` without a code. */
  signInAsSeller(sellerId: string): Promise<void>;
  /** Kills the app process and starts another. Storage, files and signed-in users survive. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** Wraps `target` so that the calls of a killed process neither take effect nor return. */
function suspendCallsAfterKill<Target extends object>(target: Target, signal: AbortSignal): Target {
  return new Proxy(target, {
    get: (_target, name) =>
      signal.aborted && name !== 'getUri' ? () => new Promise(() => {}) : Reflect.get(target, name),
  });
}

export async function createPhone(options: PhoneOptions = {}): Promise<SimulatedPhone> {
  const phoneId = randomUUID();
  const network = await startNetworkProxy();
  const storage = createMemoryStorage();
  const fileStore = createMemoryFileStore();
  const push = createFakePushClient();
  const authPersistence = createMemoryAuthPersistence(new Map());
  const gallery: SimulatedPhone['gallery'] = { isPermissionGranted: true, images: [] };
  let processController = new AbortController();

  async function saveImage(uri: string) {
    if (!gallery.isPermissionGranted) return 'permission_denied' as const;
    gallery.images.push(await fileStore.readBytes(uri));
    return 'saved' as const;
  }

  function startProcess() {
    processController = new AbortController();
    const ports = { firestore: network.port, auth: network.port };
    const connection = { host: LOOPBACK_HOST, ports, projectId: options.projectId };
    const config = {
      publicBaseUrl: getPublicBaseUrl(readEmulatorAddress()),
      functionsBaseUrl: buildFunctionsBaseUrl(LOOPBACK_HOST, network.port),
      supportEmail: 'support@etala.example',
    };
    const sellerClient = createEmulatorClient(`${phoneId}-seller`, connection, authPersistence);
    const dependencies: AppDependencies = {
      config,
      publicClient: createEmulatorClient(`${phoneId}-public`, connection, authPersistence),
      buyerClient: createEmulatorClient(`${phoneId}-buyer`, connection, authPersistence),
      sellerClient,
      storage: suspendCallsAfterKill(storage, processController.signal),
      fileStore: suspendCallsAfterKill(fileStore, processController.signal),
      mediaStore: options.mediaStore ?? createHttpMediaStore(config, sellerClient, fileStore),
      photoLibrary: { saveImage },
      pushClient: push,
      generateUuid: randomUUID,
    };
    return { dependencies, context: { ...dependencies, connectivity: createConnectivity() } };
  }

  async function killProcess() {
    if (processController.signal.aborted) return;
    processController.abort();
    network.dropConnections();
    const { publicClient, buyerClient, sellerClient } = phone.dependencies;
    await Promise.all([publicClient, buyerClient, sellerClient].map(({ app }) => deleteApp(app)));
  }

  const phone: SimulatedPhone = {
    ...startProcess(),
    storage,
    fileStore,
    network,
    push,
    gallery,
    signInAsSeller(sellerId) {
      const { auth } = phone.dependencies.sellerClient;
      return signInAsSeller({ auth, storage, projectId: options.projectId }, sellerId);
    },
    async restart() {
      await killProcess();
      Object.assign(phone, startProcess());
    },
    async close() {
      await killProcess();
      await network.close();
    },
  };
  addTeardownTask(phone.close);
  return phone;
}
