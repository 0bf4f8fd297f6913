import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PRICE_DROP_CHANNEL_ID } from '@/domain/push';

import type { PushClient, PushPermission } from '../pushClient';

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

export const devicePushClient: PushClient = {
  async createChannel(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(PRICE_DROP_CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPushPermission(await Notifications.requestPermissionsAsync()),

  fetchToken: async () => (await Notifications.getExpoPushTokenAsync()).data,

  subscribeToPushes(listener) {
    // Without a handler, the OS does not display a push that arrives in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    let lastIdentifier: string | undefined;

    function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
      // The tap that launched the app can be both the last response and an event.
      if (request.identifier === lastIdentifier) return;
      lastIdentifier = request.identifier;
      Notifications.clearLastNotificationResponse();
      listener(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
