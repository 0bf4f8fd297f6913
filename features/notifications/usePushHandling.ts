import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { pushDataSchema } from '@/domain/engagement';
import { useRefetchAfterPush } from '@/hooks/useBuyer';
import { useServices } from '@/hooks/useServices';

/** For the root layout: creates the channel, refetches on a push, and opens a tapped push's item. */
export function usePushHandling(): void {
  const { t } = useTranslation();
  const { pushClient, buyerSession } = useServices();
  const refetchAfterPush = useRefetchAfterPush();
  const channelName = t('favourites.alerts.channelName');

  const handlePush = useEffectEvent(() => refetchAfterPush());

  const handleTap = useEffectEvent((data: unknown) => {
    const itemId = pushDataSchema.safeParse(data).data?.item_id;
    if (!itemId) return;
    refetchAfterPush();
    router.push({ pathname: '/i/[id]', params: { id: itemId } });
    // The phone has not downloaded the push's notice yet. Offline, it stays unread.
    buyerSession
      .refreshNotices()
      .then(() => buyerSession.markNoticesRead(itemId))
      .catch(() => undefined);
  });

  useEffect(() => void pushClient.createChannel(channelName), [pushClient, channelName]);
  useEffect(() => pushClient.subscribeToPushes(() => handlePush()), [pushClient]);
  useEffect(() => pushClient.subscribeToTaps((data) => handleTap(data)), [pushClient]);
}
