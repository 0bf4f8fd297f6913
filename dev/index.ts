import { preventAutoHideAsync } from 'expo-splash-screen';

import { deviceFileStore } from '@/services/device/fileStore';
import { devicePhotoLibrary } from '@/services/device/photoLibrary';
import { devicePushClient } from '@/services/device/pushClient';
import { deviceAuthPersistence } from '@/services/firebase/authPersistence';

import { mountApp } from './entry/mountApp';

void preventAutoHideAsync();

mountApp({
  authPersistence: deviceAuthPersistence,
  fileStore: deviceFileStore,
  photoLibrary: devicePhotoLibrary,
  pushClient: devicePushClient,
});
