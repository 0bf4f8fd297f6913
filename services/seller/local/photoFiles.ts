import { z } from 'zod';

import { DAY_MS } from '@/domain/duration';
import { buildLocalPhotoReference, getLocalPhotoId } from '@/domain/photoReference';

import type { ServiceContext } from '../../serviceContext';
import { createTaskQueue } from '../../taskQueue';
import { openTable, type TableStorage } from './recordTable';

/** An unfinished form can refer to a photo for this long. */
const UNUSED_PHOTO_LIFETIME_MS = 30 * DAY_MS;

const photoRowSchema = z.object({
  id: z.string(),
  created_at: z.number(),
  /** Set once the photo is uploaded and its file is no longer needed. */
  url: z.string().nullable(),
});

const getFileName = (photoId: string) => `photo-${photoId}.jpg`;

export type PhotoFiles = Awaited<ReturnType<typeof openPhotoFiles>>;

/** The account's photo files. They are listed in storage because FileStore cannot list them. */
export async function openPhotoFiles(
  { fileStore, generateUuid }: ServiceContext,
  tableStorage: TableStorage,
) {
  const table = await openTable(tableStorage, 'photos', photoRowSchema);
  const runTask = createTaskQueue();
  const getFileUri = (photoId: string) => fileStore.getUri(getFileName(photoId));

  const listDisplayUris = (): Record<string, string> =>
    Object.fromEntries(
      table.list().map(({ id, url }) => [buildLocalPhotoReference(id), url ?? getFileUri(id)]),
    );
  let displayUris = listDisplayUris();

  async function updateTable(...changes: Parameters<typeof table.update>) {
    await table.update(...changes);
    displayUris = listDisplayUris();
  }

  async function deletePhotos(photoIds: string[]) {
    if (photoIds.length === 0) return;
    for (const photoId of photoIds) await fileStore.deleteFile(getFileName(photoId));
    await updateTable([], photoIds);
  }

  return {
    getFileUri,
    getPhoto: table.get,

    /** Returns the photo's URL once it is uploaded, and `reference` otherwise. */
    resolveReference(reference: string): string {
      return table.get(getLocalPhotoId(reference) ?? '')?.url ?? reference;
    },

    getDisplayUris: () => displayUris,

    importPhoto: (sourceUri: string, nowMs: number) =>
      runTask(async () => {
        const id = generateUuid();
        await table.update([{ id, created_at: nowMs, url: null }]);
        await fileStore.persistFile(sourceUri, getFileName(id));
        displayUris = listDisplayUris();
        return buildLocalPhotoReference(id);
      }),

    recordUpload: (photoId: string, url: string) =>
      runTask(async () => {
        const photo = table.get(photoId);
        if (photo) await updateTable([{ ...photo, url }]);
        await fileStore.deleteFile(getFileName(photoId));
      }),

    deleteUnusedPhotos: (usedIds: string[], nowMs: number) =>
      runTask(() => {
        const expiredIds = table
          .list()
          .filter(({ created_at }) => nowMs - created_at > UNUSED_PHOTO_LIFETIME_MS)
          .map(({ id }) => id);
        return deletePhotos(expiredIds.filter((id) => !usedIds.includes(id)));
      }),

    deleteAllFiles: async () => {
      for (const { id } of table.list()) await fileStore.deleteFile(getFileName(id));
    },
  };
}
