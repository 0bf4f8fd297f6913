import { buildItemUrl, buildStoreUrl } from '@/domain/links';
import type { Listing, PublicStore } from '@/domain/listing';
import { formatAmountInput } from '@/domain/money';

/** Formats a price in major units as machines read it: "12500", "58.99". */
export function formatDecimalPrice({ price_minor, currency }: Listing): string {
  return formatAmountInput(price_minor, currency).replace(/\s/g, '').replace(',', '.');
}

export function describeLocalBusiness(publicBaseUrl: string, store: PublicStore) {
  return {
    '@type': 'LocalBusiness',
    name: store.name,
    url: buildStoreUrl(publicBaseUrl, store.slug),
    description: store.description ?? undefined,
    image: store.logo_url ?? undefined,
    telephone: store.whatsapp,
    address: {
      '@type': 'PostalAddress',
      streetAddress: store.district ?? undefined,
      addressLocality: store.city_name,
      addressCountry: store.country_code,
    },
  };
}

export function describeProduct(publicBaseUrl: string, listing: Listing) {
  return {
    '@type': 'Product',
    name: listing.name,
    description: listing.description ?? undefined,
    image: listing.photo_urls,
    offers: {
      '@type': 'Offer',
      url: buildItemUrl(publicBaseUrl, listing.id),
      price: formatDecimalPrice(listing),
      priceCurrency: listing.currency,
      availability: 'https://schema.org/InStock',
      seller: {
        '@type': 'Organization',
        name: listing.store.name,
        url: buildStoreUrl(publicBaseUrl, listing.store.slug),
      },
    },
  };
}
