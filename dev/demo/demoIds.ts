import { v5 as createUuidV5 } from 'uuid';

const DEMO_ID_NAMESPACE = '0b0f6f0e-52c4-4b5f-9a55-3c1f4a1f7d21';

/** Derives a stable id, so that a link to a demo record works after every seeding. */
export function buildDemoId(...nameParts: string[]): string {
  return createUuidV5(nameParts.join('/'), DEMO_ID_NAMESPACE);
}

export function getDemoSellerId(storeSlug: string): string {
  return buildDemoId(storeSlug, 'seller');
}

export function getDemoItemId(storeSlug: string, itemName: string): string {
  return buildDemoId(storeSlug, 'item', itemName);
}
