import { buildItemUrl, buildStoreUrl } from '@/domain/links';
import type { Listing, PublicStore } from '@/domain/listing';
import { formatDecimalAmount } from '@/domain/money';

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
      price: formatDecimalAmount(listing.price_minor, listing.currency),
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
