import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
  background?: ColorName;
}

export function Screen({ header, footer, background = 'screenBackground', children }: ScreenProps) {
  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
