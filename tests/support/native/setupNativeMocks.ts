/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory cannot import. */
import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { AppState, BackHandler, Share } from 'react-native';

import { getDevice, subscribeToDevice } from './device';

// Only modules with native code are mocked. The first group uses the libraries' own mocks.

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// Jest has no layout. A tall viewport makes a list render its first 40 rows or so.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 360, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 180, height: 100 }),
  };
});

jest.mock('expo-camera', () => require('./photoMocks').cameraMock);
jest.mock('expo-image-picker', () => require('./photoMocks').imagePickerMock);
jest.mock('expo-image-manipulator', () => require('./photoMocks').imageManipulatorMock);
jest.mock('react-native-view-shot', () => require('./viewShotMock').viewShotMock);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...require('./systemMocks').linkingMock,
}));
jest.mock('expo-network', () => require('./systemMocks').networkMock);
jest.mock('expo-localization', () => require('./systemMocks').localizationMock);
jest.mock('expo-sharing', () => require('./systemMocks').sharingMock);
jest.mock('expo-haptics', () => require('./systemMocks').hapticsMock);
jest.mock('@react-native-clipboard/clipboard', () => require('./systemMocks').clipboardMock);

AppState.addEventListener = (_type, listener) => subscribeToDevice('appState', listener);

Share.share = async ({ message = '' }) => {
  getDevice().sharedMessages.push(message);
  return { action: 'sharedAction' };
};

BackHandler.addEventListener = (_type, handler) => {
  const device = getDevice();
  device.backHandlers.push(handler);
  return {
    remove() {
      device.backHandlers = device.backHandlers.filter((candidate) => candidate !== handler);
    },
  };
};
