import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface AmountRowsSkeletonProps extends PropsWithChildren {
  rowCount: number;
  style?: StyleProp<ViewStyle>;
}

/** The shape of rows that have a label, a caption and an amount. Children go above them. */
export function AmountRowsSkeleton({ rowCount, style, children }: AmountRowsSkeletonProps) {
  return (
    <Skeleton style={[styles.skeleton, style]}>
      {children}
      {Array.from({ length: rowCount }, (_value, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.label}>
            <SkeletonBlock width="75%" height={16} />
            <SkeletonBlock width="35%" height={12} />
          </View>
          <SkeletonBlock width={72} height={16} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, padding: spacing.lg },
  row: { flexDirection: 'row' },
  label: { flex: 1, gap: spacing.sm },
});
