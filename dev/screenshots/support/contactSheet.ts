import path from 'node:path';

import sharp from 'sharp';

const COLUMN_COUNT = 4;
const PICTURES_PER_SHEET = 8;
const GAP_PX = 16;
const LABEL_HEIGHT_PX = 28;

function renderLabel(picturePath: string, width: number): Buffer {
  const name = path.basename(picturePath, '.png').replace(/[<&]/g, '_');
  return Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT_PX}"><text y="20" font-family="sans-serif" font-size="14">${name}</text></svg>`,
  );
}

/** Joins the pictures into `sheet-<n>.png` files of eight each, and resolves to their paths. */
export async function writeContactSheets(
  picturePaths: string[],
  { width, height }: { width: number; height: number },
  outputDirectory: string,
): Promise<string[]> {
  const cellWidth = width + GAP_PX;
  const cellHeight = height + LABEL_HEIGHT_PX;
  const sheetPaths: string[] = [];
  for (let startIndex = 0; startIndex < picturePaths.length; startIndex += PICTURES_PER_SHEET) {
    const sheetPictures = picturePaths.slice(startIndex, startIndex + PICTURES_PER_SHEET);
    const overlays = await Promise.all(
      sheetPictures.map(async (picturePath, index) => {
        const left = GAP_PX + (index % COLUMN_COUNT) * cellWidth;
        const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
        const picture = await sharp(picturePath).resize(width).toBuffer();
        return [
          { input: renderLabel(picturePath, width), left, top },
          { input: picture, left, top: top + LABEL_HEIGHT_PX },
        ];
      }),
    );
    const size = {
      width: GAP_PX + Math.min(COLUMN_COUNT, sheetPictures.length) * cellWidth,
      height: GAP_PX + Math.ceil(sheetPictures.length / COLUMN_COUNT) * cellHeight,
    };
    const sheetPath = path.join(outputDirectory, `sheet-${sheetPaths.length + 1}.png`);
    await sharp({ create: { ...size, channels: 3, background: '#DDD5C8' } })
      .composite(overlays.flat())
      .toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
