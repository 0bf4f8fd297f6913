import type { MediaStore } from '@/services/dependencies';
import { NetworkError } from '@/services/connectivity';

export interface FakeMediaStore extends MediaStore {
  /** The local URI of each stored file, by its `fake://` URL. */
  files: Map<string, string>;
  /** Makes every call reject with `error` (a network error by default) until `stopFailing`. */
  startFailing(error?: Error): void;
  stopFailing(): void;
  /** Delays every later call by `delayMs`. */
  setDelay(delayMs: number): void;
}

/** An in-memory MediaStore. The server publishes no item whose photos are `fake://` URLs. */
export function createFakeMediaStore(): FakeMediaStore {
  const files = new Map<string, string>();
  let failure: Error | null = null;
  let callDelayMs = 0;

  async function simulateRequest(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, callDelayMs));
    if (failure) throw failure;
  }

  return {
    files,
    async upload(localUri, path) {
      await simulateRequest();
      const url = `fake://${path}`;
      files.set(url, localUri);
      return url;
    },
    async remove(url) {
      await simulateRequest();
      files.delete(url);
    },
    startFailing(error = new NetworkError('the fake MediaStore is set to fail')) {
      failure = error;
    },
    stopFailing() {
      failure = null;
    },
    setDelay(delayMs) {
      callDelayMs = delayMs;
    },
  };
}
