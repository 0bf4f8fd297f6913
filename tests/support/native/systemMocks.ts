import { getDevice, subscribeToDevice } from './device';

type Listener = (event: unknown) => void;

function canOpenUrl(url: string): boolean {
  return !url.startsWith('whatsapp:') || getDevice().isWhatsAppInstalled;
}

export const linkingMock = {
  createURL: (path: string) => `etala://${path}`,
  resolveScheme: () => 'etala',
  getLinkingURL: () => null,
  addEventListener: (_type: string, listener: Listener) => subscribeToDevice('url', listener),
  canOpenURL: async (url: string) => canOpenUrl(url),
  async openURL(url: string) {
    if (!canOpenUrl(url)) throw new Error(`no installed app opens ${url}`);
    getDevice().openedUrls.push(url);
    return true;
  },
  async openSettings() {
    getDevice().settingsOpenCount += 1;
  },
};

export const networkMock = {
  addNetworkStateListener: (listener: Listener) => subscribeToDevice('network', listener),
};

function getLocales() {
  const { languageCode, regionCode } = getDevice();
  return [{ languageCode, regionCode, languageTag: `${languageCode}-${regionCode}` }];
}

export const localizationMock = {
  getLocales,
};

export const sharingMock = {
  async shareAsync(uri: string) {
    const { fileStore, sharedFiles } = getDevice();
    sharedFiles.push({ uri, bytes: Buffer.from(await fileStore.readBytes(uri)) });
  },
};

export const clipboardMock = {
  setString(text: string) {
    getDevice().clipboardText = text;
  },
};

export const hapticsMock = {
  ImpactFeedbackStyle: { Light: 'light' },
  async impactAsync() {
    getDevice().hapticCount += 1;
  },
};
