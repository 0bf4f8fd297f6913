import { resolveCategory } from '@/domain/category';
import type { Listing, StoreSummary } from '@/domain/listing';

import type { PublishableStore, SourceItem } from './sourceDocuments';

/** The result of `resolvePhotoUrls`. */
type PublicUrls = Map<string, string>;

type PriceFields = Pick<Listing, 'price_minor' | 'previous_price_minor' | 'price_updated_at'>;

export function buildStoreSummary(store: PublishableStore, publicUrls: PublicUrls): StoreSummary {
  return {
    id: store.id,
    name: store.name,
    slug: store.slug,
    business_type: store.business_type,
    district: store.district,
    whatsapp: store.whatsapp,
    logo_url: publicUrls.get(store.logo_url ?? '') ?? null,
  };
}

/** A drop is measured against the listed price, so it never shows a price that no buyer saw. */
function buildPriceFields(
  priceMinor: number,
  listedPrice: PriceFields | undefined,
  nowMs: number,
): PriceFields {
  if (priceMinor === listedPrice?.price_minor) {
    const { previous_price_minor, price_updated_at } = listedPrice;
    return { price_minor: priceMinor, previous_price_minor, price_updated_at };
  }
  const isDrop = listedPrice !== undefined && priceMinor < listedPrice.price_minor;
  return {
    price_minor: priceMinor,
    previous_price_minor: isDrop ? listedPrice.price_minor : null,
    price_updated_at: nowMs,
  };
}

interface ListingSources {
  item: SourceItem;
  store: PublishableStore;
  publicUrls: PublicUrls;
  currentListing?: PriceFields;
}

/** Returns null for an item without an uploaded photo, or of another store or currency. */
export function buildListing(
  { item, store, publicUrls, currentListing }: ListingSources,
  nowMs: number,
): Listing | null {
  const photoUrls = item.photo_urls.flatMap((url) => publicUrls.get(url) ?? []);
  if (photoUrls.length === 0 || item.store_id !== store.id || item.currency !== store.currency) {
    return null;
  }
  return {
    id: item.id,
    name: item.name,
    ...buildPriceFields(item.price_minor, currentListing, nowMs),
    currency: item.currency,
    category: resolveCategory(item, store.business_type),
    description: item.description,
    photo_urls: photoUrls,
    listed_at: item.listed_at ?? nowMs,
    city_id: store.city.id,
    city_name: store.city.name,
    store: buildStoreSummary(store, publicUrls),
  };
}
