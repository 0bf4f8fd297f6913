import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Badge, Banner, Touchable } from '../ui';
import { useSyncSummary } from './useSyncSummary';

function BackupLink({ description, children }: PropsWithChildren<{ description: string }>) {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('seller.sync.open', { status: description })}
      onPress={() => router.push('/backup')}
      style={styles.link}
    >
      {children}
    </Touchable>
  );
}

/** Says why changes are not reaching the server. It is absent while they are. */
export function SyncBanner() {
  const { status, needsAttention, tone, icon, description } = useSyncSummary();
  if (!needsAttention) return null;
  return (
    <BackupLink description={description}>
      <Banner
        icon={icon}
        tone={status === 'offline' ? 'dark' : tone}
        message={description}
        hasChevron
        style={styles.banner}
      />
    </BackupLink>
  );
}

/** The state of the backup in a word or two, for a header. */
export function SyncBadge() {
  const { tone, icon, label, description } = useSyncSummary();
  return (
    <BackupLink description={description}>
      <Badge icon={icon} tone={tone} label={label} style={styles.badge} />
    </BackupLink>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  banner: { minHeight: sizes.touchTarget },
  badge: { marginRight: spacing.xs },
});
