export const colors = {
  screenBackground: '#FAF8F4',
  barBackground: '#F5F0E8',
  inputBackground: '#FFFFFF',
  panelBackground: '#F1EADF',
  textPrimary: '#1A1814',
  textSecondary: '#55504A',
  textOnDark: '#D4C4A0',
  textOnFill: '#FFFFFF',
  accentText: '#8A3A1C',
  accentFill: '#A34D2E',
  accentTint: '#F7E7DF',
  accentOnDark: '#DB8059',
  mutedOnDark: '#7D7466',
  avatarBackground: '#EADCC6',
  divider: '#E4DDD0',
  inputBorder: '#857F75',
  successText: '#1B5E3F',
  successTint: '#E2F0E8',
  warningText: '#744A00',
  warningTint: '#FBEFD5',
  errorText: '#A32020',
  errorTint: '#FBE6E4',
  neutralTint: '#ECE7DD',
  scrim: '#1A181473',
  transparent: '#00000000',
} as const;
export type ColorName = keyof typeof colors;

/** The text and background pair of each status colour. */
export const tones = {
  success: { text: 'successText', background: 'successTint' },
  warning: { text: 'warningText', background: 'warningTint' },
  error: { text: 'errorText', background: 'errorTint' },
  accent: { text: 'accentText', background: 'accentTint' },
  neutral: { text: 'textSecondary', background: 'neutralTint' },
  dark: { text: 'textOnFill', background: 'textPrimary' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { field: 4, button: 8, panel: 12, full: 999 } as const;

export const sizes = { button: 52, field: 48, chip: 36, touchTarget: 48 } as const;

export const fonts = {
  serif: 'CormorantGaramond-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  icons: 'Ionicons',
} as const;

/** The serif variants are for fixed headings only: their digits make 110 read as IIO. */
export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 40 },
  heading: { fontFamily: fonts.serif, fontSize: 27, lineHeight: 32 },
  subheading: { fontFamily: fonts.serif, fontSize: 23, lineHeight: 28 },
  figureLarge: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  subtitle: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  price: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  smallBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typography;

const MIN_LARGE_FONT_SIZE = 23;
const MAX_LARGE_TEXT_SCALE = 1.1;

/** Headings and figures are already large, so the system's text size enlarges them only a little. */
export function getMaxTextScale(variant: TextVariant): number | undefined {
  return typography[variant].fontSize >= MIN_LARGE_FONT_SIZE ? MAX_LARGE_TEXT_SCALE : undefined;
}
