import { buildItemUrl } from '@/domain/links';
import type { Listing } from '@/domain/listing';
import { formatAmount } from '@/domain/money';
import { buildWhatsAppUrl } from '@/domain/whatsapp';

import type { PageContext } from './pageContext';
import { fillTemplate } from './text';

/** Builds the link to the seller's chat, prefilled with the item's name, price and link. */
export function buildOrderUrl({ settings, text }: PageContext, listing: Listing): string {
  const message = fillTemplate(text.catalogue.item.orderMessage, {
    name: listing.name,
    price: formatAmount(listing.price_minor, listing.currency),
    url: buildItemUrl(settings.publicBaseUrl, listing.id),
  });
  return buildWhatsAppUrl(listing.store.whatsapp, message);
}
