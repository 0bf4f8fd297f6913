import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { browserLocalPersistence } from 'firebase/auth';

import { browserFileStore, browserPhotoLibrary } from './entry/browserFiles';
import { adaptTextInputToBrowser } from './entry/browserTextInput';
import { createFakePushClient } from './fakes/fakePushClient';

adaptTextInputToBrowser();

void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(() => {
  // Skia's modules read CanvasKit when they are evaluated, so the app is loaded after it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { mountApp } = require('./entry/mountApp') as typeof import('./entry/mountApp');
  mountApp({
    authPersistence: browserLocalPersistence,
    fileStore: browserFileStore,
    photoLibrary: browserPhotoLibrary,
    pushClient: createFakePushClient(),
  });
});
