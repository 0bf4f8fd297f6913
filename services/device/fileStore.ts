import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../dependencies';

export const deviceFileStore: FileStore = {
  persistFile: (sourceUri, fileName) =>
    new File(sourceUri).move(new File(Paths.document, fileName)),

  getUri: (fileName) => new File(Paths.document, fileName).uri,

  readBytes: (uri) => new File(uri).bytes(),

  async deleteFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },

  async writeTemporaryFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },
};
