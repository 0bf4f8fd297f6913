// Subsets the text and icon fonts into assets/fonts. Run with `npx tsx dev/assets/buildFonts.ts`.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

import { fonts } from '@/constants/theme';

import { ICON_NAMES } from './iconNames';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const INTER = '@expo-google-fonts/inter';
const CORMORANT = '@expo-google-fonts/cormorant-garamond';

type CodePointRange = [first: number, last: number];

// Headings are fixed English and French text.
const HEADING_RANGES: CodePointRange[] = [
  [0x20, 0xff],
  [0x152, 0x153],
  [0x2010, 0x202f],
];

const TEXT_RANGES: CodePointRange[] = [
  [0x20, 0x36f], // Latin, IPA and combining marks
  [0x1e00, 0x1eff], // Latin Extended Additional (ẹ, ọ, ṣ)
  [0x2000, 0x206f], // Punctuation
  [0x20a0, 0x20cf], // Currency signs
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // Minus sign
];

const FONT_SOURCES: [name: string, source: string, ranges: CodePointRange[]][] = [
  [fonts.regular, `${INTER}/400Regular/Inter_400Regular.ttf`, TEXT_RANGES],
  [fonts.medium, `${INTER}/500Medium/Inter_500Medium.ttf`, TEXT_RANGES],
  [fonts.bold, `${INTER}/700Bold/Inter_700Bold.ttf`, TEXT_RANGES],
  [fonts.serif, `${CORMORANT}/600SemiBold/CormorantGaramond_600SemiBold.ttf`, HEADING_RANGES],
];

function expandRange([first, last]: CodePointRange): string {
  return String.fromCodePoint(
    ...Array.from({ length: last - first + 1 }, (_value, index) => first + index),
  );
}

async function buildTextFonts(): Promise<void> {
  for (const [name, source, ranges] of FONT_SOURCES) {
    const font = await readFile(require.resolve(source));
    const subset = await subsetFont(font, ranges.map(expandRange).join(''), {
      targetFormat: 'sfnt',
      keepFeatures: ['kern', 'mark', 'mkmk', 'ccmp', 'tnum'],
    });
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.ttf`), subset);
  }
  await copyFile(
    require.resolve(`${INTER}/LICENSE_FONT`),
    path.join(OUTPUT_DIRECTORY, 'OFL-Inter.txt'),
  );
  await copyFile(
    require.resolve(`${CORMORANT}/LICENSE_FONT`),
    path.join(OUTPUT_DIRECTORY, 'OFL-CormorantGaramond.txt'),
  );
}

async function buildIconFont(): Promise<void> {
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, glyphMap[name]]));
  const font = await readFile(
    require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  );
  const subset = await subsetFont(font, String.fromCodePoint(...Object.values(glyphs)), {
    targetFormat: 'sfnt',
  });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${fonts.icons}.ttf`), subset);
  await writeFile(
    path.join(OUTPUT_DIRECTORY, `${fonts.icons}.json`),
    `${JSON.stringify(glyphs, null, 2)}\n`,
  );
}

void Promise.all([buildTextFonts(), buildIconFont()]);
