/** `blocked`: the OS no longer shows its dialog, so only the phone's settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

/** The phone's side of push notifications. Each subscription returns its unsubscribe function. */
export interface PushClient {
  /** Creates or renames the Android channel. Android 13 needs it before a permission request. */
  createChannel(name: string): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to the Expo push token. Rejects without a network. */
  fetchToken(): Promise<string>;
  /** `listener` runs for each push that arrives while the app is in the foreground. */
  subscribeToPushes(listener: () => void): () => void;
  /** `listener` receives the payload of each tapped push, including one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
