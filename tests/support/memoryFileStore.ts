import { randomUUID } from 'node:crypto';

import type { FileStore } from '@/services/dependencies';

export interface MemoryFileStore extends FileStore {
  /** The content of every file, by URI. */
  files: Map<string, Uint8Array>;
  /** Adds a file to the cache directory, as a picker does, and returns its URI. */
  addCachedFile(bytes: Uint8Array, extension?: string): string;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();

  function getUri(fileName: string): string {
    return `file:///documents/${fileName}`;
  }

  async function readBytes(uri: string) {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`file "${uri}" does not exist`);
    return new Uint8Array(bytes);
  }

  return {
    files,
    getUri,
    readBytes,
    addCachedFile(bytes, extension = 'jpg') {
      const uri = `file:///cache/${randomUUID()}.${extension}`;
      files.set(uri, bytes);
      return uri;
    },
    async persistFile(sourceUri, fileName) {
      files.set(getUri(fileName), await readBytes(sourceUri));
      files.delete(sourceUri);
    },
    async deleteFile(fileName) {
      files.delete(getUri(fileName));
    },
    async writeTemporaryFile(fileName, text) {
      const uri = `file:///cache/${fileName}`;
      files.set(uri, Buffer.from(text));
      return uri;
    },
  };
}
