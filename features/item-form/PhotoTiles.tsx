import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge, Icon, Photo, Text, Touchable, type IconName } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/seller/usePhotoUri';

interface PhotoTileProps {
  reference: string;
  label: string;
  isMarkedAsCover: boolean;
  onPress: () => void;
}

export function PhotoTile({ reference, label, isMarkedAsCover, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const uri = usePhotoUri(reference);
  const coverLabel = t('items.photos.cover');
  return (
    <Touchable
      accessibilityLabel={isMarkedAsCover ? `${label}, ${coverLabel}` : label}
      onPress={onPress}
      style={styles.cell}
    >
      <Photo uri={uri} />
      {isMarkedAsCover && <Badge label={coverLabel} tone="dark" style={styles.coverBadge} />}
    </Touchable>
  );
}

export function PendingPhotoTile() {
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      <View style={[styles.square, styles.pending]}>
        <ActivityIndicator
          accessibilityLabel={t('items.photos.preparing')}
          color={colors.accentFill}
        />
      </View>
    </View>
  );
}

interface SourceTileProps {
  icon: IconName;
  label: string;
  hasError: boolean;
  onPress: () => void;
}

export function SourceTile({ icon, label, hasError, onPress }: SourceTileProps) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.cell}>
      <View style={[styles.square, styles.source, hasError && styles.invalid]}>
        <Icon name={icon} size={26} />
        <Text variant="small" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: spacing.xs },
  square: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  pending: { backgroundColor: colors.panelBackground },
  source: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
  },
  invalid: { borderColor: colors.errorText, backgroundColor: colors.errorTint },
  coverBadge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
