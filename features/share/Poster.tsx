import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Awning, Icon, Text } from '@/components/ui';
import { colors, spacing, type TextVariant } from '@/constants/theme';
import { formatPhoneNumber } from '@/domain/phone';
import type { Store } from '@/domain/store';
import { useLabels } from '@/hooks/useLabels';

/** The poster is laid out on an A4 page of this width, then scaled to its `width`. */
const LAYOUT_WIDTH = 300;
const A4_ASPECT_RATIO = 297 / 210;
const QR_CODE_SIZE = 196;
/** At least the four modules that the QR standard requires, for a code of 25 modules or more. */
const QUIET_ZONE_RATIO = 4 / 25;

interface PosterProps {
  store: Store;
  storeUrl: string;
  width: number;
}

function getNameVariant(name: string): TextVariant {
  if (name.length <= 14) return 'figure';
  if (name.length <= 32) return 'title';
  return name.length <= 44 ? 'price' : 'smallBold';
}

export function Poster({ store, storeUrl, width }: PosterProps) {
  const { t } = useTranslation();
  const { describeStore } = useLabels();
  const scale = width / LAYOUT_WIDTH;
  const qrCodeSize = QR_CODE_SIZE * scale;

  return (
    <View style={[styles.page, { width, height: width * A4_ASPECT_RATIO }]}>
      <Awning stripeCount={7} height={44 * scale} />
      <View style={[styles.content, { paddingHorizontal: spacing.md * scale }]}>
        <Text variant={getNameVariant(store.name)} scale={scale} align="center" numberOfLines={3}>
          {store.name}
        </Text>
        <Text
          variant="caption"
          scale={scale}
          color="textSecondary"
          align="center"
          numberOfLines={1}
        >
          {describeStore(store, store.city_name)}
        </Text>
        <QRCode
          value={storeUrl}
          size={qrCodeSize}
          quietZone={qrCodeSize * QUIET_ZONE_RATIO}
          color={colors.textPrimary}
          backgroundColor={colors.inputBackground}
        />
        <Text variant="subheading" scale={scale} align="center">
          {t('share.poster.invitation')}
        </Text>
        <View style={[styles.contact, { gap: spacing.xs * scale, marginTop: spacing.xs * scale }]}>
          <Icon name="logo-whatsapp" size={15 * scale} color="textSecondary" />
          <Text variant="small" scale={scale} color="textSecondary">
            {formatPhoneNumber(store.whatsapp)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.inputBackground },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  contact: { flexDirection: 'row', alignItems: 'center' },
});
