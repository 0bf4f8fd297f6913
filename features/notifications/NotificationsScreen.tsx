import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { FailureMessage, SavedResultsBanner } from '@/components/DataState';
import {
  Banner,
  Button,
  Header,
  ListSkeleton,
  RecordList,
  Screen,
  StateMessage,
} from '@/components/ui';
import { useAlertSwitch } from '@/components/useAlertSwitch';
import { useBuyerState, useNoticesRefresh } from '@/hooks/useBuyer';
import { useServices } from '@/hooks/useServices';
import { hasSavedItem } from '@/services/buyer/priceAlerts';

import { NoticeRow } from './NoticeRow';
import { useNotices } from './useNotices';

function AlertsOffBanner() {
  const { t } = useTranslation();
  const { isOn, setIsOn } = useAlertSwitch();
  const isRelevant = useBuyerState(hasSavedItem);
  if (isOn || !isRelevant) return null;
  return (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      message={t('favourites.alerts.off')}
      action={{ label: t('favourites.alerts.turnOn'), onPress: () => setIsOn(true) }}
    />
  );
}

function NoticeList() {
  const { t } = useTranslation();
  const { error, isPending, isRefreshing, refresh } = useNoticesRefresh();
  const notices = useNotices();

  if (notices.length > 0) {
    return (
      <>
        {error && <SavedResultsBanner />}
        <RecordList
          data={notices}
          keyExtractor={(notice) => notice.id}
          renderItem={({ item }) => <NoticeRow notice={item} />}
          refreshing={isRefreshing}
          onRefresh={refresh}
        />
      </>
    );
  }
  if (error) return <FailureMessage error={error} onRetry={refresh} isRetrying={isRefreshing} />;
  if (isPending) return <ListSkeleton photoSize={64} />;
  return (
    <ScrollView
      contentContainerStyle={styles.empty}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
    >
      <StateMessage
        icon="notifications-outline"
        title={t('favourites.notices.emptyTitle')}
        message={t('favourites.notices.emptyMessage')}
      >
        <Button label={t('favourites.browse')} onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </ScrollView>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { buyerSession } = useServices();

  // Notices stay marked as new during the visit. If this write fails they simply stay unread.
  useEffect(() => () => void buyerSession.markNoticesRead().catch(() => undefined), [buyerSession]);

  return (
    <Screen header={<Header title={t('favourites.notices.title')} />}>
      <AlertsOffBanner />
      <NoticeList />
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
