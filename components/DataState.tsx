import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RemoteData } from '@/hooks/useRemoteData';
import { isNetworkError } from '@/services/connectivity';

import { Banner, Button, ScrollingStateMessage } from './ui';

interface FailureMessageProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Says whether the network or Etala failed, and offers Retry. */
export function FailureMessage({ error, onRetry, isRetrying }: FailureMessageProps) {
  const { t } = useTranslation();
  const isOffline = isNetworkError(error);
  const cause = isOffline ? 'offline' : 'failure';
  return (
    <ScrollingStateMessage
      icon={isOffline ? 'cloud-offline-outline' : 'construct-outline'}
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}
    >
      <Button label={t('common.retry')} icon="refresh" isLoading={isRetrying} onPress={onRetry} />
    </ScrollingStateMessage>
  );
}

export function SavedResultsBanner() {
  const { t } = useTranslation();
  return <Banner icon="cloud-offline-outline" message={t('common.savedResults')} />;
}

interface PendingStateProps {
  remote: RemoteData<unknown>;
  skeleton: ReactNode;
}

/** What stands in for data that has not arrived: the skeleton, then the failure. */
export function PendingState({ remote, skeleton }: PendingStateProps) {
  if (!remote.error) return skeleton;
  return (
    <FailureMessage
      error={remote.error}
      onRetry={remote.refresh}
      isRetrying={remote.isRefreshing}
    />
  );
}

interface DataStateProps<Data> extends PendingStateProps {
  remote: RemoteData<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and saved-copy states of `remote`, and `children` for its data. */
export function DataState<Data>({ remote, skeleton, children }: DataStateProps<Data>) {
  if (remote.data === undefined) return <PendingState remote={remote} skeleton={skeleton} />;
  return (
    <>
      {remote.isShowingSaved && <SavedResultsBanner />}
      {children(remote.data)}
    </>
  );
}
