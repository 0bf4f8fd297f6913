import type { Firestore } from 'firebase-admin/firestore';

import { MAX_IN_FILTER_VALUES, splitIntoBatches } from '@/domain/batches';
import { DAY_MS } from '@/domain/duration';
import { deviceSchema } from '@/domain/engagement';
import type { Language } from '@/domain/language';

import { COLLECTIONS, getDocumentReference } from '../collections';
import type { PushMessage, PushTicket, ServerContext } from '../dependencies';
import { paginateQuery } from '../pagination';

export type PushContent = Omit<PushMessage, 'token'>;

/** Expo has a message's receipt within 30 minutes, and keeps it for a day. */
const RECEIPT_AVAILABLE_AFTER_MS = 30 * 60_000;
const RECEIPT_LIFETIME_MS = DAY_MS;

/** Most price drops have a few tickets, so one request to Expo covers a page of them. */
const TICKET_BATCHES_PER_PAGE = 50;

/** Finds the devices by token, so that a device that has registered a new one keeps it. */
async function removePushTokens(firestore: Firestore, tokens: string[]): Promise<void> {
  const devices = firestore.collection(COLLECTIONS.devices);
  for (const batch of splitIntoBatches([...new Set(tokens)], MAX_IN_FILTER_VALUES)) {
    await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(devices.where('push_token', 'in', batch));
      docs.forEach((device) => transaction.update(device.ref, { push_token: null }));
    });
  }
}

/**
 * Sends each device that has a token the content in its language, and stores the tickets. Resolves
 * to the ids of the devices to try again later.
 */
export async function pushToDevices(
  { firestore, pushSender }: ServerContext,
  deviceIds: string[],
  contentByLanguage: Record<Language, PushContent>,
): Promise<string[]> {
  if (deviceIds.length === 0) return [];
  const references = deviceIds.map((id) => getDocumentReference(firestore, 'devices', id));
  const devices = await firestore.getAll(...references);
  const messages = devices.flatMap((snapshot) => {
    const device = deviceSchema.safeParse(snapshot.data()).data;
    return device?.push_token
      ? { ...contentByLanguage[device.language], token: device.push_token }
      : [];
  });
  if (messages.length === 0) return [];

  const { tickets, unregisteredTokens, unsentTokens } = await pushSender.sendMessages(messages);
  if (tickets.length > 0) {
    await firestore.collection(COLLECTIONS.pushTickets).add({ tickets, sent_at: Date.now() });
  }
  await removePushTokens(firestore, unregisteredTokens);
  return devices
    .filter((device) => unsentTokens?.includes(device.get('push_token')))
    .map((device) => device.id);
}

/** Removes the tokens of uninstalled apps. Tickets stay for the next run when Expo fails. */
export async function checkPushReceipts(
  { firestore, pushSender }: ServerContext,
  nowMs: number,
): Promise<void> {
  const dueBatches = firestore
    .collection(COLLECTIONS.pushTickets)
    .where('sent_at', '<=', nowMs - RECEIPT_AVAILABLE_AFTER_MS);
  for await (const page of paginateQuery(dueBatches, TICKET_BATCHES_PER_PAGE)) {
    const tickets: PushTicket[] = page
      .filter((batch) => nowMs - batch.get('sent_at') < RECEIPT_LIFETIME_MS)
      .flatMap((batch) => batch.get('tickets'));
    await removePushTokens(firestore, await pushSender.findUnregisteredTokens(tickets));
    await Promise.all(page.map((batch) => batch.ref.delete()));
  }
}
