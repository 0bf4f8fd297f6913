// Writes the fonts, icons and default link preview of the web pages into one module, which the
// functions bundle inlines. Run with `npx tsx dev/assets/buildWebAssets.ts`.
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import ionicons from '@iconify-json/ion/icons.json';
import sharp from 'sharp';
import subsetFont from 'subset-font';

import { fonts } from '@/constants/theme';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'functions/src/http/web/assets.json');

const ICON_NAMES = [
  'logo-whatsapp',
  'search-outline',
  'chevron-forward-outline',
  'shield-checkmark-outline',
] as const;

// English, French and Portuguese, and the commonest currency signs. The device supplies the rest.
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_value, index) => index + 32));
const HEADING_CHARACTERS = `${ASCII}\u00a0ÀÇÉàâçèéêëîïôùûœ’«»—`;
const TEXT_CHARACTERS = `${HEADING_CHARACTERS}ÈÊÔáãíñóõúü“”–·…×↓£€₦₵`;

function describeFile(baseName: string, extension: string, contentType: string, bytes: Buffer) {
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, 8);
  return {
    fileName: `${baseName}-${hash}.${extension}`,
    contentType,
    base64: bytes.toString('base64'),
  };
}

async function buildFont(baseName: string, fontName: string, characters: string) {
  const font = await readFile(path.join(ROOT_DIRECTORY, `assets/fonts/${fontName}.ttf`));
  const subset = await subsetFont(font, characters, { targetFormat: 'woff2' });
  return describeFile(baseName, 'woff2', 'font/woff2', subset);
}

async function buildWebAssets(): Promise<void> {
  const icon = sharp(path.join(ROOT_DIRECTORY, 'assets/images/icon.png'));
  const preview = await icon.clone().resize(600).jpeg({ quality: 80, mozjpeg: true }).toBuffer();
  const favicon = await icon.clone().resize(48).png({ palette: true }).toBuffer();
  const files = {
    regularFont: await buildFont('regular', fonts.regular, TEXT_CHARACTERS),
    boldFont: await buildFont('bold', fonts.bold, TEXT_CHARACTERS),
    serifFont: await buildFont('serif', fonts.serif, HEADING_CHARACTERS),
    preview: describeFile('preview', 'jpg', 'image/jpeg', preview),
    favicon: describeFile('favicon', 'png', 'image/png', favicon),
  };
  const icons = Object.fromEntries(ICON_NAMES.map((name) => [name, ionicons.icons[name].body]));
  const credit = 'Inter and Cormorant Garamond: SIL OFL 1.1 (assets/fonts). Ionicons: MIT.';
  await writeFile(OUTPUT_PATH, `${JSON.stringify({ credit, icons, files }, null, 2)}\n`);
}

void buildWebAssets();
