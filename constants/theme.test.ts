import { colors, tones } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

// WCAG 2.2, "relative luminance" and "contrast ratio".
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map((name) => calculateLuminance(colors[name]));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const LIGHT_SURFACES = [
  'screenBackground',
  'barBackground',
  'inputBackground',
  'panelBackground',
  'accentTint',
];
const DARK_TEXTS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'successText',
  'warningText',
  'errorText',
];

const TEXT_PAIRS = [
  ...DARK_TEXTS.flatMap((text) => LIGHT_SURFACES.map((surface) => [text, surface])),
  ...Object.values(tones).map(({ text, background }) => [text, background]),
  ['accentText', 'avatarBackground'],
  ['textOnDark', 'textPrimary'],
  ['textOnFill', 'accentFill'],
  ['textOnFill', 'errorText'],
  ['textOnFill', 'textSecondary'],
];

test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, background) => {
  expect(calculateContrast(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  ['inputBorder', 'screenBackground'],
  ['accentOnDark', 'textPrimary'],
  ['mutedOnDark', 'textPrimary'],
])('a %s graphic on %s meets WCAG AA', (graphic, background) => {
  expect(calculateContrast(graphic, background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
});
