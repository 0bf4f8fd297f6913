import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Photo, Text, Touchable } from '@/components/ui';
import { colors, radius, sizes, spacing } from '@/constants/theme';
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
      {isMarkedAsCover && (
        <Text
          variant="tabLabel"
          color="textOnFill"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.coverLabel}
        >
          {coverLabel}
        </Text>
      )}
    </Touchable>
  );
}

export function PendingPhotoTile() {
  const { t } = useTranslation();
  return (
    <View style={styles.cell}>
      <View style={styles.pending}>
        <ActivityIndicator
          accessibilityLabel={t('items.photos.preparing')}
          color={colors.accentFill}
        />
      </View>
    </View>
  );
}

/** By photo count, in a grid of three columns. */
const SOURCE_LAYOUTS = ['columns', 'columns', 'stacked', 'fullRow', 'columns'] as const;

interface SourceTilesProps {
  /** The number of tiles before these. */
  photoCount: number;
  hasError: boolean;
  onOpenCamera: () => void;
  onOpenGallery: () => void;
}

/** Camera and Gallery: they fill the rest of the grid's last row, or a row of their own. */
export function SourceTiles({
  photoCount,
  hasError,
  onOpenCamera,
  onOpenGallery,
}: SourceTilesProps) {
  const { t } = useTranslation();
  const layout = SOURCE_LAYOUTS[photoCount] ?? 'columns';
  const sources = [
    { icon: 'camera-outline', label: t('items.photos.camera'), onPress: onOpenCamera },
    { icon: 'images-outline', label: t('items.photos.gallery'), onPress: onOpenGallery },
  ] as const;

  return (
    <View style={[styles.sources, styles[layout]]}>
      {sources.map(({ icon, label, onPress }) => (
        <Touchable
          key={icon}
          accessibilityLabel={label}
          onPress={onPress}
          style={[
            styles.source,
            layout === 'fullRow' && styles.inlineSource,
            hasError && styles.invalid,
          ]}
        >
          <Icon name={icon} size={layout === 'columns' ? 26 : 18} />
          <Text variant="small">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', alignSelf: 'flex-start', padding: spacing.xs },
  pending: { aspectRatio: 1, justifyContent: 'center', backgroundColor: colors.panelBackground },
  sources: { flexDirection: 'row', gap: spacing.sm, padding: spacing.xs },
  columns: { flex: 1, minHeight: 96 },
  stacked: { flex: 1, flexDirection: 'column', gap: spacing.xs },
  fullRow: { width: '100%' },
  source: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
  },
  inlineSource: { flexDirection: 'row', gap: spacing.sm },
  invalid: { borderColor: colors.errorText, backgroundColor: colors.errorTint },
  coverLabel: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    paddingVertical: 2,
    backgroundColor: colors.textPrimary,
  },
});
