import { GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/duration';
import type { Notice } from '@/domain/engagement';
import type { Listing } from '@/domain/listing';

import { COLLECTIONS, getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { paginateQuery } from '../pagination';
import { sendDropPush } from './dropPushes';

const FAVOURITES_PER_PAGE = 500;
const NOTICE_LIFETIME_MS = 90 * DAY_MS;

/** `store_id` serves the store's deletion, and `expires_at` the collection's TTL policy. */
type StoredNotice = Notice & { store_id: string; expires_at: Timestamp };

interface PriceDrop {
  changeId: string;
  changedAt: Timestamp;
  /** The listing just after the drop. */
  listing: Listing;
  oldMinor: number;
}

function buildNotice(drop: PriceDrop, deviceId: string): StoredNotice {
  const { listing } = drop;
  return {
    // The device id comes first, so that one drop's writes spread over the key range.
    id: `${deviceId}_${drop.changeId}`,
    device_id: deviceId,
    item_id: listing.id,
    store_id: listing.store.id,
    item_name: listing.name,
    photo_url: listing.photo_urls[0] ?? null,
    currency: listing.currency,
    old_minor: drop.oldMinor,
    new_minor: listing.price_minor,
    read: false,
    created_at: drop.changedAt.toMillis(),
    expires_at: Timestamp.fromMillis(drop.changedAt.toMillis() + NOTICE_LIFETIME_MS),
  };
}

/** Uses `create`, because `set` would reset `read` when an event is delivered again. */
async function createNotices(firestore: Firestore, drop: PriceDrop, deviceIds: string[]) {
  const writer = firestore.bulkWriter();
  const createdDeviceIds: string[] = [];
  const errors: unknown[] = [];
  const writes = deviceIds.map((deviceId) => {
    const notice = buildNotice(drop, deviceId);
    return writer.create(getDocumentReference(firestore, 'notices', notice.id), notice).then(
      () => createdDeviceIds.push(deviceId),
      (error: { code?: number }) => error.code === GrpcStatus.ALREADY_EXISTS || errors.push(error),
    );
  });
  await Promise.all([writer.close(), ...writes]);
  return { createdDeviceIds, errors };
}

/**
 * Gives one notice to each device that had saved the item before the drop. Only the invocation
 * that creates a notice sends its push, so a retry sends no second one.
 */
export async function notifyPriceDrop(context: ServerContext, drop: PriceDrop): Promise<void> {
  const { firestore } = context;
  const favourites = firestore
    .collection(COLLECTIONS.favourites)
    .where('target_id', '==', drop.listing.id)
    .select('device_id', 'kind');

  for await (const page of paginateQuery(favourites, FAVOURITES_PER_PAGE)) {
    const deviceIds: string[] = page
      .filter((favourite) => favourite.get('kind') === 'item')
      .filter((favourite) => favourite.createTime.valueOf() <= drop.changedAt.valueOf())
      .map((favourite) => favourite.get('device_id'));
    const { createdDeviceIds, errors } = await createNotices(firestore, drop, deviceIds);
    await sendDropPush(context, drop, createdDeviceIds);
    if (errors.length > 0) throw new AggregateError(errors, `${errors.length} notices failed`);
  }
}
