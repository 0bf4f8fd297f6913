import type { FileStore, PhotoLibrary } from '@/services/dependencies';

// expo-file-system and expo-media-library have no browser implementation.

const KEY_PREFIX = 'preview-file/';

function convertToDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Keeps files in localStorage as data URLs. A temporary file is downloaded too. */
export const browserFileStore: FileStore = {
  async persistFile(sourceUri, fileName) {
    const blob = await (await fetch(sourceUri)).blob();
    localStorage.setItem(KEY_PREFIX + fileName, await convertToDataUrl(blob));
  },

  getUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? `file:///${fileName}`,

  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  deleteFile: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),

  async writeTemporaryFile(fileName, text) {
    const uri = URL.createObjectURL(new Blob([text]));
    downloadFile(uri, fileName);
    return uri;
  },
};

/** Saves an image as a download. A scenario denies the permission through localStorage. */
export const browserPhotoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (localStorage.getItem('preview-gallery') === 'denied') return 'permission_denied';
    downloadFile(uri, 'etala.png');
    return 'saved';
  },
};
