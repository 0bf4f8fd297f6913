import { ImageFormat, Skia } from '@shopify/react-native-skia';

const JPEG_QUALITY = 95;

/** Draws the PNG in `pngBytes` on a white background, and returns the result as a JPEG data URI. */
export function flattenPng(pngBytes: Uint8Array): string {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Error(`pngBytes (${pngBytes.length} bytes) cannot be decoded`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.drawImage(image, 0, 0);
  // Skia encodes on the JavaScript thread, where PNG's compression would freeze the form.
  const base64 = surface.makeImageSnapshot().encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  return `data:image/jpeg;base64,${base64}`;
}
