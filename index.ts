import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/components/AppRoot';
import type { AppDependencies } from '@/services/dependencies';
import { deviceFileStore } from '@/services/device/fileStore';
import { devicePhotoLibrary } from '@/services/device/photoLibrary';
import { devicePushClient } from '@/services/device/pushClient';
import { deviceAuthPersistence } from '@/services/firebase/authPersistence';
import { createFirebaseClient } from '@/services/firebase/firebaseClient';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';
import { readProductionConfig } from '@/services/productionConfig';

void preventAutoHideAsync();

const { config, firebaseOptions } = readProductionConfig();
const sellerClient = createFirebaseClient('seller', firebaseOptions, deviceAuthPersistence);

const dependencies: AppDependencies = {
  config,
  publicClient: createFirebaseClient('public', firebaseOptions, deviceAuthPersistence),
  buyerClient: createFirebaseClient('buyer', firebaseOptions, deviceAuthPersistence),
  sellerClient,
  storage: AsyncStorage,
  mediaStore: createHttpMediaStore(config, sellerClient, deviceFileStore),
  fileStore: deviceFileStore,
  photoLibrary: devicePhotoLibrary,
  pushClient: devicePushClient,
  generateUuid: randomUUID,
};
const routeContext = require.context('./app');

registerRootComponent(() => createElement(AppRoot, { dependencies, routeContext }));
