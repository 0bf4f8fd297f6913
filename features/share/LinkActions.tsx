import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, sharedStyles, Text, Touchable, useToast } from '@/components/ui';
import { useExternalLinks } from '@/components/useExternalLinks';
import { useShareMessage } from '@/components/useShareMessage';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { removeUrlScheme } from '@/domain/links';

const FACEBOOK_SHARE_URL = 'https://www.facebook.com/sharer/sharer.php?u=';

interface ShareTargetProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function ShareTarget({ label, icon, onPress }: ShareTargetProps) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.target}>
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
  const { openUrl } = useExternalLinks();
  const { openShareSheet, shareOnWhatsApp } = useShareMessage();
  const displayedLink = removeUrlScheme(storeUrl);
  const message = t('share.message', { store: storeName, url: storeUrl });

  function copyLink() {
    Clipboard.setString(storeUrl);
    showToast(t('share.linkCopied'));
  }

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityLabel={t('share.copyLink', { link: displayedLink })}
        onPress={copyLink}
        style={[sharedStyles.outlinedCard, styles.linkField]}
      >
        <Text numberOfLines={1} ellipsizeMode="middle" style={styles.link}>
          {displayedLink}
        </Text>
        <Icon name="copy-outline" />
      </Touchable>
      <View style={styles.targets}>
        <ShareTarget
          label={t('share.whatsapp')}
          icon="logo-whatsapp"
          onPress={() => shareOnWhatsApp(null, message)}
        />
        <ShareTarget
          label={t('share.facebook')}
          icon="logo-facebook"
          onPress={() => openUrl(FACEBOOK_SHARE_URL + encodeURIComponent(storeUrl), storeUrl)}
        />
        <ShareTarget
          label={t('share.other')}
          icon="share-social-outline"
          onPress={() => openShareSheet(message)}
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
