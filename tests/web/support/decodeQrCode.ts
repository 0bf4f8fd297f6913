import jsQR from 'jsqr';
import sharp from 'sharp';

/** Returns the text of the QR code in an encoded image, or null when none is readable. */
export async function decodeQrCode(imageBytes: Uint8Array): Promise<string | null> {
  const { data, info } = await sharp(imageBytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? null;
}
