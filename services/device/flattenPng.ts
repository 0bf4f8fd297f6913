import { Skia } from '@shopify/react-native-skia';

/** Draws the PNG in `pngBytes` on a white background, and returns the result as a data URI. */
export function flattenPng(pngBytes: Uint8Array): string {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(pngBytes));
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Error(`pngBytes (${pngBytes.length} bytes) cannot be decoded`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  canvas.drawImage(image, 0, 0);
  return `data:image/png;base64,${surface.makeImageSnapshot().encodeToBase64()}`;
}
