// Draws the awning mark into assets/images. Run with `npx tsx dev/assets/buildIcons.ts`.
import path from 'node:path';
import sharp from 'sharp';

import { colors } from '@/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const STRIPE_COUNT = 5;

interface IconOptions {
  size: number;
  /** The mark's width as a fraction of `size`. */
  scale: number;
  background?: string;
  /** Android tints notification and themed icons, and uses only their alpha channel. */
  isMonochrome?: boolean;
}

/** Returns the stall on a 100 × 100 canvas. */
function drawMark(isMonochrome: boolean): string {
  const stripeWidth = 100 / STRIPE_COUNT;
  const stripes = Array.from({ length: STRIPE_COUNT }, (_value, index) => {
    const isLight = index % 2 === 1;
    const fill = isLight ? colors.avatarBackground : colors.accentFill;
    const paint = isMonochrome ? `fill="white" opacity="${isLight ? 0.45 : 1}"` : `fill="${fill}"`;
    return `<path ${paint} d="M${index * stripeWidth} 10h${stripeWidth}v24a10 10 0 0 1 -${stripeWidth} 0z"/>`;
  });
  const frameFill = isMonochrome ? 'white' : colors.textPrimary;
  const frame = `<path fill="${frameFill}" d="M8 40h4v32h76v-32h4v50h-84z"/>`;
  return frame + stripes.join('');
}

async function writeIcon(fileName: string, options: IconOptions): Promise<void> {
  const { size, scale, background = 'none', isMonochrome = false } = options;
  const margin = (100 - 100 * scale) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <g transform="translate(${margin} ${margin}) scale(${scale})">${drawMark(isMonochrome)}</g>
  </svg>`;
  await sharp(Buffer.from(svg)).png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

void Promise.all([
  writeIcon('icon.png', { size: 1024, scale: 0.66, background: colors.screenBackground }),
  // An adaptive icon's safe zone is a circle of 61% of its side.
  writeIcon('adaptive-icon.png', { size: 1024, scale: 0.46 }),
  writeIcon('monochrome-icon.png', { size: 1024, scale: 0.46, isMonochrome: true }),
  writeIcon('splash-icon.png', { size: 1024, scale: 0.72 }),
  writeIcon('notification-icon.png', { size: 96, scale: 0.9, isMonochrome: true }),
]);
