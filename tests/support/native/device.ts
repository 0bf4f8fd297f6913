import { EventEmitter } from 'node:events';

import { createMemoryFileStore, type MemoryFileStore } from '../memoryFileStore';

/** `undetermined` is granted on request. `denied` stays denied, and cannot be asked again. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

/** What the native mocks read and record for one phone. A test sets and inspects the fields. */
export function createDevice(fileStore: MemoryFileStore) {
  return {
    fileStore,
    /** Emits `network`, `appState` and `url`. */
    events: new EventEmitter().setMaxListeners(0),
    backHandlers: [] as (() => boolean | null | undefined)[],
    languageCode: 'en',
    regionCode: 'CI',
    isConnected: true,
    isWhatsAppInstalled: true,
    permissions: {
      camera: 'undetermined',
      gallery: 'granted',
    } as Record<'camera' | 'gallery', PermissionState>,
    /** What the next camera or gallery use returns: null is one large JPEG, and [] a cancellation. */
    nextPhotos: null as Buffer[] | null,
    /** The photos of a picker during which Android killed the app. */
    pendingPhotos: null as Buffer[] | null,
    openedUrls: [] as string[],
    sharedMessages: [] as string[],
    sharedFiles: [] as { uri: string; bytes: Buffer }[],
    clipboardText: '',
    hapticCount: 0,
    settingsOpenCount: 0,
  };
}
export type Device = ReturnType<typeof createDevice>;

let activeDevice = createDevice(createMemoryFileStore());

/** The device of the mounted app. Native modules are global, so one app is mounted at a time. */
export function getDevice(): Device {
  return activeDevice;
}

export function setActiveDevice(device: Device): void {
  activeDevice = device;
}

export function subscribeToDevice(eventName: string, listener: (event: unknown) => void) {
  const { events } = activeDevice;
  events.on(eventName, listener);
  return { remove: () => void events.off(eventName, listener) };
}

export async function getPermission(name: keyof Device['permissions']) {
  const status = activeDevice.permissions[name];
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

export function requestPermission(name: keyof Device['permissions']) {
  const { permissions } = activeDevice;
  if (permissions[name] === 'undetermined') permissions[name] = 'granted';
  return getPermission(name);
}
