import { StyleSheet, Text } from 'react-native';

import glyphs from '@/assets/fonts/Ionicons.json';
import { colors, fonts, type ColorName } from '@/constants/theme';

/** The font is a subset of Ionicons. To add an icon, see dev/assets/iconNames.ts. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: fonts.icons } });
