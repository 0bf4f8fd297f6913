import { DAY_MS } from '@/domain/duration';
import type { Language } from '@/domain/language';
import type { Listing } from '@/domain/listing';
import { formatAmount } from '@/domain/money';

import { COLLECTIONS, getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { paginateQuery } from '../pagination';
import { pushToDevices, type PushContent } from '../push/pushToDevices';

const UNSENT_PUSH_LIFETIME_MS = DAY_MS;

/** A document of `unsent_pushes`: the devices that still have to get the push of one drop. */
interface UnsentPush {
  item_id: string;
  old_minor: number;
  new_minor: number;
  device_ids: string[];
  created_at: number;
}

function buildPushContent(listing: Listing, oldMinor: number): Record<Language, PushContent> {
  const oldPrice = formatAmount(oldMinor, listing.currency);
  const newPrice = formatAmount(listing.price_minor, listing.currency);
  // The push service can accept a request whose response is lost, so a retry can be a second copy.
  const commonFields = { data: { item_id: listing.id }, collapseKey: listing.id };
  return {
    en: {
      title: `Price drop: ${listing.name}`,
      body: `Now ${newPrice} instead of ${oldPrice} at ${listing.store.name}`,
      ...commonFields,
    },
    fr: {
      title: `Prix en baisse\u00a0: ${listing.name}`,
      body: `Maintenant ${newPrice} au lieu de ${oldPrice} chez ${listing.store.name}`,
      ...commonFields,
    },
  };
}

/** Sends the push of a drop, and leaves what could not be sent to `resendDropPushes`. */
export async function sendDropPush(
  context: ServerContext,
  { listing, oldMinor }: { listing: Listing; oldMinor: number },
  deviceIds: string[],
): Promise<void> {
  const unsentIds = await pushToDevices(context, deviceIds, buildPushContent(listing, oldMinor));
  if (unsentIds.length === 0) return;
  await context.firestore.collection(COLLECTIONS.unsentPushes).add({
    item_id: listing.id,
    old_minor: oldMinor,
    new_minor: listing.price_minor,
    device_ids: unsentIds,
    created_at: Date.now(),
  } satisfies UnsentPush);
}

/** Resolves to the devices that are still unsent. A push that is old or no longer true is dropped. */
async function resendDropPush(context: ServerContext, push: UnsentPush, nowMs: number) {
  if (nowMs - push.created_at > UNSENT_PUSH_LIFETIME_MS) return [];
  const snapshot = await getDocumentReference(context.firestore, 'listings', push.item_id).get();
  const listing = snapshot.data() as Listing | undefined;
  if (listing?.price_minor !== push.new_minor) return [];
  return pushToDevices(context, push.device_ids, buildPushContent(listing, push.old_minor));
}

/** Stops at the first push that fails again, because the push service is then still unavailable. */
export async function resendDropPushes(context: ServerContext, nowMs: number): Promise<void> {
  for await (const page of paginateQuery(context.firestore.collection(COLLECTIONS.unsentPushes))) {
    for (const snapshot of page) {
      const unsentIds = await resendDropPush(context, snapshot.data() as UnsentPush, nowMs);
      if (unsentIds.length > 0) {
        await snapshot.ref.update({ device_ids: unsentIds });
        return;
      }
      await snapshot.ref.delete();
    }
  }
}
