import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { deviceSchema, noticeSchema } from '@/domain/engagement';
import { savedFavouriteSchema } from '@/domain/savedFavourite';

import type { KeyValueStorage } from '../dependencies';
import { createTaskQueue } from '../taskQueue';
import { readVersioned, readVersionedOrNull, writeVersioned } from '../versionedStorage';
import type { BuyerRecords } from './records';

const FAVOURITE_KEY_PREFIX = 'buyer/favourites/';
/** Can also list removed favourites, whose keys are missing. */
const FAVOURITE_IDS_KEY = 'buyer/favourite-ids';

// Favourites have one key each, because a list of listings can pass Android's limit on a value.
const SINGLE_KEYS = {
  deviceId: 'buyer/device-id',
  device: 'buyer/device',
  reportedItemIds: 'buyer/reported-items',
  notices: 'buyer/notices',
} as const;

interface ConfirmedState extends BuyerRecords {
  /** The anonymous uid under which the server holds these records. */
  deviceId: string | null;
}

/** `getAllKeys` grows with a seller's history, so only an unreadable list of ids calls for it. */
async function listFavouriteKeys(storage: KeyValueStorage): Promise<string[]> {
  const read = await readVersioned(storage, FAVOURITE_IDS_KEY, z.array(z.string()));
  if ('value' in read) return read.value.map((id) => FAVOURITE_KEY_PREFIX + id);
  if (read.errorCode === 'missing') return [];
  return (await storage.getAllKeys()).filter((key) => key.startsWith(FAVOURITE_KEY_PREFIX));
}

async function readConfirmedState(storage: KeyValueStorage): Promise<ConfirmedState> {
  const keys = await listFavouriteKeys(storage);
  const [favourites, deviceId, device, reportedItemIds, notices] = await Promise.all([
    Promise.all(keys.map((key) => readVersionedOrNull(storage, key, savedFavouriteSchema))),
    readVersionedOrNull(storage, SINGLE_KEYS.deviceId, z.string()),
    readVersionedOrNull(storage, SINGLE_KEYS.device, deviceSchema),
    readVersionedOrNull(storage, SINGLE_KEYS.reportedItemIds, z.array(z.string())),
    readVersionedOrNull(storage, SINGLE_KEYS.notices, z.array(noticeSchema)),
  ]);
  return {
    favourites: Object.fromEntries(
      favourites.flatMap((favourite) => (favourite ? [[favourite.target.id, favourite]] : [])),
    ),
    deviceId,
    device,
    reportedItemIds: reportedItemIds ?? [],
    notices: notices ?? [],
  };
}

/** Writes only the values of `next` that are not identical to those of `previous`. */
async function writeChanges(
  storage: KeyValueStorage,
  previous: ConfirmedState,
  next: ConfirmedState,
) {
  const ids = Object.keys({ ...previous.favourites, ...next.favourites });
  // The ids come first, so that no stored favourite is ever missing from them.
  if (ids.some((id) => !previous.favourites[id])) {
    await writeVersioned(storage, FAVOURITE_IDS_KEY, ids);
  }
  for (const id of ids) {
    const favourite = next.favourites[id];
    if (favourite === previous.favourites[id]) continue;
    const key = FAVOURITE_KEY_PREFIX + id;
    await (favourite ? writeVersioned(storage, key, favourite) : storage.removeItem(key));
  }
  for (const field of Object.keys(SINGLE_KEYS) as (keyof typeof SINGLE_KEYS)[]) {
    if (next[field] === previous[field]) continue;
    await writeVersioned(storage, SINGLE_KEYS[field], next[field]);
  }
}

/** The buyer's records as the server has confirmed them, in memory and in storage. */
export async function loadConfirmedRecords(storage: KeyValueStorage) {
  const initialState = await readConfirmedState(storage);
  const state = createStore(() => initialState);
  const runWriteTask = createTaskQueue();

  /** Stores the fields that `getChanges` returns, then publishes them. */
  function update(getChanges: (current: ConfirmedState) => Partial<ConfirmedState>) {
    return runWriteTask(async () => {
      const previous = state.getState();
      const next = { ...previous, ...getChanges(previous) };
      await writeChanges(storage, previous, next);
      state.setState(next);
    });
  }

  return { state, update };
}

export type ConfirmedRecords = Awaited<ReturnType<typeof loadConfirmedRecords>>;
