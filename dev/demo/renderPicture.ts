import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const PICTURE_SIZE_PX = 720;
const EMOJI_GRID_SIZE = 32;
const EMOJI_MARGIN = 9;
const BACKGROUND_TINTS = ['#DDE3E8', '#F1E2CF', '#DFE8DA', '#F2DEDA', '#E6E0EC', '#EFE8CF'];

// Microsoft's Fluent Emoji (MIT). Read as a file, because an import would type-check 100 MB.
let emojiByName: Record<string, { body: string } | undefined> | undefined;

function getEmojiMarkup(emojiName: string): string {
  emojiByName ??= (
    JSON.parse(readFileSync(require.resolve('@iconify-json/fluent-emoji/icons.json'), 'utf8')) as {
      icons: Record<string, { body: string }>;
    }
  ).icons;
  const emoji = emojiByName[emojiName];
  if (!emoji) throw new Error(`emojiName "${emojiName}" is not in the Fluent Emoji set`);
  return emoji.body;
}

/** Renders an emoji on a tinted square as a JPEG. `tintIndex` wraps around the palette. */
export function renderPicture(emojiName: string, tintIndex: number): Promise<Buffer> {
  const viewSize = EMOJI_GRID_SIZE + 2 * EMOJI_MARGIN;
  const viewBox = `${-EMOJI_MARGIN} ${-EMOJI_MARGIN} ${viewSize} ${viewSize}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE_PX}" height="${PICTURE_SIZE_PX}" viewBox="${viewBox}">${getEmojiMarkup(emojiName)}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: BACKGROUND_TINTS[tintIndex % BACKGROUND_TINTS.length] })
    .jpeg({ quality: 85 })
    .toBuffer();
}
