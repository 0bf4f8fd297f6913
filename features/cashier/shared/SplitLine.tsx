import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

/** Wide enough for a long word at 130% text size. */
const MIN_LABEL_WIDTH = 112;

interface SplitLineProps extends ViewProps {
  trailing: ReactNode;
}

/**
 * A label (`children`) with `trailing` at the far end. `trailing` keeps its whole width, and wraps
 * to a line of its own when it would leave the label less than `MIN_LABEL_WIDTH`. The
 * `justifyContent` of `style` aligns it there.
 */
export function SplitLine({ trailing, children, style, ...viewProps }: SplitLineProps) {
  return (
    <View {...viewProps} style={[styles.line, style]}>
      <View style={styles.label}>{children}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH },
  trailing: { maxWidth: '100%' },
});
