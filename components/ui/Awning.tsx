import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';

interface AwningProps {
  height?: number;
  stripeCount?: number;
}

/** Etala's mark: a striped market awning that fills the available width. */
export function Awning({ height = 32, stripeCount = 10 }: AwningProps) {
  return (
    <View aria-hidden style={[styles.awning, { height }]}>
      {Array.from({ length: stripeCount }, (_value, index) => (
        <View key={index} style={[styles.stripe, index % 2 === 1 && styles.lightStripe]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  awning: { flexDirection: 'row', alignSelf: 'stretch' },
  stripe: {
    flex: 1,
    borderBottomLeftRadius: radius.full,
    borderBottomRightRadius: radius.full,
    backgroundColor: colors.accentFill,
  },
  lightStripe: { backgroundColor: colors.avatarBackground },
});
