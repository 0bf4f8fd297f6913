import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { Persistence } from 'firebase/auth';
import { createElement } from 'react';

import { AppRoot } from '@/components/AppRoot';
import type { AppDependencies, MediaStore } from '@/services/dependencies';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';

import { createEmulatorClient } from '../emulators/connectEmulators';
import {
  getEmulatorPorts,
  getFunctionsBaseUrl,
  getPublicBaseUrl,
  readEmulatorAddress,
} from '../emulators/emulatorAddress';
import { createFakeMediaStore } from '../fakes/fakeMediaStore';

type PlatformDependencies = Pick<AppDependencies, 'fileStore' | 'photoLibrary' | 'pushClient'> & {
  authPersistence: Persistence;
};

/** `setting` is "fail", or the delay of each call in milliseconds. */
function createConfiguredFakeMediaStore(setting: string): MediaStore {
  const mediaStore = createFakeMediaStore();
  if (setting === 'fail') mediaStore.startFailing();
  else if (/^\d+$/.test(setting)) mediaStore.setDelay(Number(setting));
  else
    throw new Error(
      `EXPO_PUBLIC_FAKE_MEDIA_STORE must be "fail" or a delay, received "${setting}"`,
    );
  return mediaStore;
}

/** Mounts the app, connected to the emulators. */
export function mountApp({ authPersistence, ...platformDependencies }: PlatformDependencies): void {
  const address = readEmulatorAddress();
  const connection = { host: address.host, ports: getEmulatorPorts(address) };
  const config = {
    publicBaseUrl: getPublicBaseUrl(address),
    functionsBaseUrl: getFunctionsBaseUrl(address),
    supportEmail: 'support@etala.example',
  };
  const sellerClient = createEmulatorClient('seller', connection, authPersistence);
  const fakeMediaSetting = process.env.EXPO_PUBLIC_FAKE_MEDIA_STORE;

  const dependencies: AppDependencies = {
    ...platformDependencies,
    config,
    publicClient: createEmulatorClient('public', connection, authPersistence),
    buyerClient: createEmulatorClient('buyer', connection, authPersistence),
    sellerClient,
    storage: AsyncStorage,
    mediaStore: fakeMediaSetting
      ? createConfiguredFakeMediaStore(fakeMediaSetting)
      : createHttpMediaStore(config, sellerClient, platformDependencies.fileStore),
    generateUuid: randomUUID,
  };
  const routeContext = require.context('../../app');
  registerRootComponent(() => createElement(AppRoot, { dependencies, routeContext }));
}
