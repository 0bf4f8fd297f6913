import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PRICE_DROP_CHANNEL_ID } from '@/domain/push';

import { devicePushClient } from './pushClient';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const TAP = { notification: { request: { identifier: '1', content: { data: { item_id: 'a' } } } } };

beforeEach(() => jest.resetAllMocks());

test('createChannel creates the channel that pushes name, on Android only', async () => {
  await devicePushClient.createChannel('Price drops');

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? [PRICE_DROP_CHANNEL_ID] : []);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('getPermission maps %j to %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await devicePushClient.getPermission()).toBe(expectedPermission);
});

test('subscribeToTaps delivers the launching tap once, although it is also emitted', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP);
  const listener = jest.fn();

  devicePushClient.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[{ item_id: 'a' }]]);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](TAP);
  expect(listener).toHaveBeenCalledTimes(1);
});
