import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/money';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';

import { Button, ScrollingStateMessage, Text } from '../ui';

function ProgressBar({ restoredCount, totalCount }: { restoredCount: number; totalCount: number }) {
  const { t } = useTranslation();
  const percent = Math.min(100, Math.round((100 * restoredCount) / Math.max(1, totalCount)));
  const label = t('seller.restore.progress', {
    restored: formatCount(restoredCount),
    total: formatCount(totalCount),
  });
  return (
    <View accessible role="progressbar" accessibilityLabel={label} style={styles.progress}>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="small" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

function SignInRequiredMessage() {
  const { t } = useTranslation();
  return (
    <ScrollingStateMessage
      icon="key-outline"
      title={t('seller.backup.headings.sign_in_required')}
      message={t('seller.restore.signInRequired')}
    >
      <Button label={t('seller.signIn.againHeader')} onPress={() => router.push('/open-store')} />
    </ScrollingStateMessage>
  );
}

/** The download of the seller's backup after sign-in. */
export function RestoreProgress() {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const progress = useSellerState((state) => state.restoreProgress);
  const isPaused = useSellerState((state) => state.hasSyncFailed && !state.isSyncing);
  // A suspension stops only writes, so it does not interrupt a restore.
  const isSignInRequired = useSellerState((state) => state.accessIssue === 'sign_in_required');
  if (isSignInRequired) return <SignInRequiredMessage />;

  const activeState = progress
    ? { title: t('seller.restore.progressTitle'), message: t('seller.restore.message') }
    : { title: t('seller.restore.title') };
  const pausedState = {
    title: t('seller.restore.pausedTitle'),
    message: t('seller.restore.pausedMessage'),
  };

  return (
    <ScrollingStateMessage
      icon={isPaused ? 'cloud-offline-outline' : 'cloud-download-outline'}
      {...(isPaused ? pausedState : activeState)}
    >
      {progress && <ProgressBar {...progress} />}
      {!progress && !isPaused && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.accentFill} />
      )}
      {isPaused && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={() => void sellerSession.syncNow()}
        />
      )}
    </ScrollingStateMessage>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  bar: { height: '100%', backgroundColor: colors.accentFill },
});
