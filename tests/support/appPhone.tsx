import { act, cleanup, configure, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { AppRoot } from '@/components/AppRoot';
import type { City } from '@/domain/city';
import type { Language } from '@/domain/language';
import { loadPersistedStore } from '@/state/persistedStore';
import { preferencesDefinition } from '@/state/preferences';

import { createDevice, setActiveDevice, type Device } from './native/device';
import type { NetworkMode } from './networkProxy';
import { createPhone, type PhoneOptions, type SimulatedPhone } from './simulatedPhone';
import { waitUntil } from './waitUntil';

configure({ asyncUtilTimeout: 30_000 });

// Not `renderRouter`, whose fake timers would hang the requests to the emulators.
const routeContext = getMockContext('./app');
// Loads the routes now, so that transforming them does not count towards a test's timeout.
routeContext.keys().forEach((routePath) => routeContext(routePath));

interface AppPhoneOptions extends PhoneOptions {
  /** The buyer's city. Without it, the first launch shows the city picker. */
  city?: City;
  /** Signs in as this seller before the first launch. */
  sellerId?: string;
  language?: Language;
}

interface AppPhone extends SimulatedPhone {
  device: Device;
  /** Starts the app at `path`, after killing the app that is mounted, on this phone or another. */
  launch(path?: string): Promise<void>;
  /** Switches the network, and reports "connected" to the app in every mode but `offline`. */
  setNetwork(mode: NetworkMode): void;
  /** Sends the app to the background and back. */
  returnToForeground(): void;
  pressBackButton(): void;
  /** Opens a link while the app is running. */
  openLink(url: string): void;
}

let mountedPhone: AppPhone | null = null;
const openPhones: AppPhone[] = [];

afterEach(async () => {
  cleanup();
  mountedPhone = null;
  await Promise.all(openPhones.splice(0).map((phone) => phone.close()));
});

/** Creates a phone that renders the real routes. It lasts until the end of the test. */
export async function createAppPhone(options: AppPhoneOptions = {}): Promise<AppPhone> {
  const simulatedPhone = await createPhone(options);
  const device = createDevice(simulatedPhone.fileStore);
  device.languageCode = options.language ?? 'en';
  if (options.city) {
    const preferences = await loadPersistedStore(simulatedPhone.storage, preferencesDefinition);
    preferences.setState({ city: options.city });
  }
  if (options.sellerId) await simulatedPhone.signInAsSeller(options.sellerId);

  function emitEvent(eventName: string, event: unknown): void {
    act(() => void device.events.emit(eventName, event));
  }

  const phone: AppPhone = Object.assign(simulatedPhone, {
    device,
    async launch(path = '/') {
      cleanup();
      await mountedPhone?.restart();
      mountedPhone = phone;
      setActiveDevice(device);
      // State changes follow real responses, so they cannot be wrapped in act().
      globalThis.IS_REACT_ACT_ENVIRONMENT = false;
      const { toJSON } = render(
        <AppRoot dependencies={phone.dependencies} routeContext={routeContext} location={path} />,
      );
      await waitUntil(() => toJSON() !== null);
    },
    setNetwork(mode: NetworkMode) {
      phone.network.setMode(mode);
      device.isConnected = mode !== 'offline';
      emitEvent('network', {
        isConnected: device.isConnected,
        isInternetReachable: mode === 'online',
      });
    },
    returnToForeground() {
      emitEvent('appState', 'background');
      emitEvent('appState', 'active');
    },
    pressBackButton() {
      act(() => void device.backHandlers.findLast((handler) => handler()));
    },
    openLink: (url: string) => emitEvent('url', { url }),
  });
  openPhones.push(phone);
  return phone;
}
