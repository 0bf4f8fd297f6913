import type { PushClient, PushPermission } from '@/services/pushClient';

export interface FakePushClient extends PushClient {
  token: string;
  permission: PushPermission;
  /** The user's answer to the OS dialog. */
  permissionAnswer: PushPermission;
  permissionRequestCount: number;
  channelName: string | null;
  /** Delivers a push while the app is in the foreground. */
  receivePush(): void;
  /** Taps a push. While no app is subscribed, the tap is delivered to the next one. */
  tapPush(data: unknown): void;
}

/** A PushClient for the browser preview and the tests, which have no push service. */
export function createFakePushClient(): FakePushClient {
  const pushListeners = new Set<() => void>();
  const tapListeners = new Set<(data: unknown) => void>();
  const undeliveredTaps: unknown[] = [];

  const client: FakePushClient = {
    token: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,
    permission: 'requestable',
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    channelName: null,
    async createChannel(name) {
      client.channelName = name;
    },
    getPermission: async () => client.permission,
    async requestPermission() {
      client.permissionRequestCount += 1;
      if (client.permission === 'requestable') client.permission = client.permissionAnswer;
      return client.permission;
    },
    fetchToken: async () => client.token,
    subscribeToPushes(listener) {
      pushListeners.add(listener);
      return () => pushListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      undeliveredTaps.splice(0).forEach((data) => listener(data));
      return () => tapListeners.delete(listener);
    },
    receivePush: () => pushListeners.forEach((listener) => listener()),
    tapPush(data) {
      if (tapListeners.size === 0) undeliveredTaps.push(data);
      tapListeners.forEach((listener) => listener(data));
    },
  };
  return client;
}
