import { collection, getDocs, limit, orderBy, query, where } from 'firebase/firestore/lite';

import { COLLECTIONS } from '@/domain/collections';
import { noticeSchema } from '@/domain/engagement';

import type { ServiceContext } from '../serviceContext';
import type { ConfirmedRecords } from './confirmedRecords';

const MAX_NOTICE_COUNT = 100;

/**
 * Downloads only the unread notices, since the phone keeps the read ones.
 * Resolves to whether any of them is new to the phone.
 */
export async function refreshUnreadNotices(
  { buyerClient, connectivity }: ServiceContext,
  confirmed: ConfirmedRecords,
  deviceId: string,
): Promise<boolean> {
  const unreadQuery = query(
    collection(buyerClient.firestore, COLLECTIONS.notices),
    where('device_id', '==', deviceId),
    where('read', '==', false),
    orderBy('created_at', 'desc'),
    limit(MAX_NOTICE_COUNT),
  );
  const { docs } = await connectivity.runRequest(() => getDocs(unreadQuery));
  const unreadNotices = docs.map((document) => noticeSchema.parse(document.data()));
  const knownIds = new Set(confirmed.state.getState().notices.map(({ id }) => id));

  await confirmed.update((current) => {
    // The phone's read copy comes last and wins, because the response can predate the read.
    const readNotices = current.notices.filter((notice) => notice.read);
    const noticesById = new Map(
      [...unreadNotices, ...readNotices].map((notice) => [notice.id, notice]),
    );
    const notices = [...noticesById.values()]
      .sort((first, second) => second.created_at - first.created_at)
      .slice(0, MAX_NOTICE_COUNT);
    return { notices };
  });
  return confirmed.state.getState().notices.some(({ id }) => !knownIds.has(id));
}
