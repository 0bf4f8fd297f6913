import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { SCREENSHOT_DIRECTORY, type Picture } from './stateCapture';

const COLUMN_COUNT = 4;
const PICTURES_PER_SHEET = 8;
const GAP_PX = 12;
const LABEL_HEIGHT_PX = 24;

function renderLabel({ stateName, variantName, viewport }: Picture): Buffer {
  return Buffer.from(
    `<svg width="${viewport.width}" height="${LABEL_HEIGHT_PX}"><text y="17" font-family="sans-serif" font-size="12">${variantName} ${stateName}</text></svg>`,
  );
}

/** Joins `pictures` in rows of four, and resolves to the sheet's path. */
async function writeSheet(sheetName: string, pictures: Picture[]): Promise<string> {
  const rowHeight = LABEL_HEIGHT_PX + Math.max(...pictures.map(({ viewport }) => viewport.height));
  const overlays = [];
  let left = 0;
  let width = 0;
  for (const [index, picture] of pictures.entries()) {
    if (index % COLUMN_COUNT === 0) left = GAP_PX;
    const top = Math.floor(index / COLUMN_COUNT) * rowHeight;
    const input = await sharp(picture.path).resize(picture.viewport.width).toBuffer();
    overlays.push(
      { input: renderLabel(picture), left, top },
      { input, left, top: top + LABEL_HEIGHT_PX },
    );
    left += picture.viewport.width + GAP_PX;
    width = Math.max(width, left);
  }

  const height = GAP_PX + Math.ceil(pictures.length / COLUMN_COUNT) * rowHeight;
  const sheetPath = path.join(SCREENSHOT_DIRECTORY, 'sheets', `${sheetName}.png`);
  mkdirSync(path.dirname(sheetPath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#DDD5C8' } })
    .composite(overlays)
    .toFile(sheetPath);
  return sheetPath;
}

/**
 * Writes sheets of eight pictures, each named after its first state. A state's variants are
 * adjacent, so the whole matrix gives one sheet a state.
 */
export async function writeContactSheets(pictures: Picture[], variantCount: number) {
  const stateNames = [...new Set(pictures.map(({ stateName }) => stateName))];
  const statesPerSheet = Math.floor(PICTURES_PER_SHEET / variantCount);
  const sheetPaths: string[] = [];
  for (const [index, firstStateName] of stateNames.entries()) {
    if (index % statesPerSheet !== 0) continue;
    const sheetPictures = stateNames
      .slice(index, index + statesPerSheet)
      .flatMap((name) => pictures.filter(({ stateName }) => stateName === name));
    sheetPaths.push(await writeSheet(firstStateName, sheetPictures));
  }
  return sheetPaths;
}
