import type { FirebaseClient } from './firebase/firebaseClient';
import type { PushClient } from './pushClient';

export interface AppConfig {
  /** Base URL of the web function, without a trailing slash. */
  publicBaseUrl: string;
  /** A function's URL is `${functionsBaseUrl}/${name}`. */
  functionsBaseUrl: string;
  supportEmail: string;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface MediaStore {
  /** Resolves to the photo's public URL. Repeating an upload to the same `path` is harmless. */
  upload(localUri: string, path: string): Promise<string>;
  remove(url: string): Promise<void>;
}

/** Files addressed by relative name, because iOS changes the app's directory on update. */
export interface FileStore {
  /** Moves the cached file at `sourceUri` to durable storage. */
  persistFile(sourceUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Does nothing when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Writes a UTF-8 file to the cache directory and resolves to its URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
}

export interface PhotoLibrary {
  saveImage(uri: string): Promise<'saved' | 'permission_denied'>;
}

/** Everything that has a second implementation. Each entry point builds one and passes it in. */
export interface AppDependencies {
  config: AppConfig;
  /** Never signed in, because a signed-in client's requests wait for Auth to reload its user. */
  publicClient: FirebaseClient;
  /** Signed in anonymously on the first save or report. */
  buyerClient: FirebaseClient;
  sellerClient: FirebaseClient;
  storage: KeyValueStorage;
  mediaStore: MediaStore;
  fileStore: FileStore;
  photoLibrary: PhotoLibrary;
  pushClient: PushClient;
  generateUuid: () => string;
}
