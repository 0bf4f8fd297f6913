import Clipboard from '@react-native-clipboard/clipboard';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable, useToast } from '@/components/ui';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { removeUrlScheme } from '@/domain/links';
import { openWhatsApp } from '@/services/device/whatsapp';

interface ShareTargetProps {
  label: string;
  icon: IconName;
  shareLink: () => Promise<unknown>;
}

function ShareTarget({ label, icon, shareLink }: ShareTargetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => void shareLink().catch(() => showToast(t('share.failed')))}
      style={styles.target}
    >
      <Icon name={icon} />
      <Text variant="captionMedium" align="center" style={styles.targetLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LinkActions({ storeName, storeUrl }: { storeName: string; storeUrl: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const displayedLink = removeUrlScheme(storeUrl);
  const message = t('share.message', { store: storeName, url: storeUrl });

  function copyLink() {
    Clipboard.setString(storeUrl);
    showToast(t('share.linkCopied'));
  }

  function openShareSheet() {
    return Share.share({ message });
  }

  async function shareOnWhatsApp() {
    if (!(await openWhatsApp(null, message))) await openShareSheet();
  }

  function shareOnFacebook() {
    const encodedUrl = encodeURIComponent(storeUrl);
    return Linking.openURL(`https://www.facebook.com/sharer/sharer.php?u=${encodedUrl}`);
  }

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityLabel={t('share.copyLink', { link: displayedLink })}
        onPress={copyLink}
        style={styles.linkField}
      >
        <Text numberOfLines={1} ellipsizeMode="middle" style={styles.link}>
          {displayedLink}
        </Text>
        <Icon name="copy-outline" />
      </Touchable>
      <View style={styles.targets}>
        <ShareTarget label={t('share.whatsapp')} icon="logo-whatsapp" shareLink={shareOnWhatsApp} />
        <ShareTarget label={t('share.facebook')} icon="logo-facebook" shareLink={shareOnFacebook} />
        <ShareTarget
          label={t('share.other')}
          icon="share-social-outline"
          shareLink={openShareSheet}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  linkField: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
  link: { flex: 1 },
  targets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The common minimum keeps the targets equally wide, until large text wraps the row.
  targetLabel: { minWidth: 88 },
  target: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.panelBackground,
  },
});
