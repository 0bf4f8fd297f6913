import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  colors,
  getMaxTextScale,
  typography,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Multiplies the size of text that is part of a picture, which ignores the system's font size. */
  scale?: number;
}

function scaleTypography(variant: TextVariant, scale: number) {
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  scale,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      allowFontScaling={scale === undefined}
      maxFontSizeMultiplier={getMaxTextScale(variant)}
      {...props}
      style={[
        scaleTypography(variant, scale ?? 1),
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
