import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/constants/theme';

type SkeletonBlockProps = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>;

export function SkeletonBlock(shape: SkeletonBlockProps) {
  return <View style={[styles.block, shape]} />;
}

/** Groups skeleton blocks, which a screen reader announces once as "Loading". */
export function Skeleton({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      style={[styles.group, style]}
    >
      {children}
    </View>
  );
}

export function ListSkeleton({ photoSize = 56 }: { photoSize?: number }) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: 6 }, (_value, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={photoSize} height={photoSize} />
          <View style={styles.lines}>
            <SkeletonBlock width="75%" height={16} />
            <SkeletonBlock width="40%" height={14} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.divider },
  group: { flexShrink: 1, overflow: 'hidden' },
  list: { gap: spacing.xl, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
