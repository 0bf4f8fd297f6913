/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getThumbnailUrl } from '@/domain/links';
import { getPriceBeforeRecentDrop, type Listing } from '@/domain/listing';
import { formatAmount } from '@/domain/money';
import { calculateDropPercent } from '@/domain/priceDrop';

import { buildOrderUrl } from '../orderUrl';
import type { PageContext } from '../pageContext';
import { fillTemplate } from '../text';
import { Icon } from './Icon';

/** The longest price that fits a card at full size on a 320 px screen. */
const MAX_FULL_SIZE_PRICE_LENGTH = 14;

function ListingCard({ page, listing }: { page: PageContext; listing: Listing }) {
  const { catalogue, web } = page.text;
  const price = formatAmount(listing.price_minor, listing.currency);
  const previousMinor = getPriceBeforeRecentDrop(listing, page.nowMs);
  const percent = previousMinor ? calculateDropPercent(previousMinor, listing.price_minor) : 0;
  return (
    <li class="card">
      <a href={page.buildLink(`/i/${listing.id}`)}>
        <img loading="lazy" src={getThumbnailUrl(listing.photo_urls[0] ?? '')} alt="" />
        <p class={price.length > MAX_FULL_SIZE_PRICE_LENGTH ? 'price long' : 'price'}>{price}</p>
        <h3 dir="auto">{listing.name}</h3>
        {percent > 0 && (
          <span
            class="drop"
            role="img"
            aria-label={fillTemplate(catalogue.card.priceDrop, { percent })}
          >
            ↓ {fillTemplate(catalogue.card.percent, { percent })}
          </span>
        )}
      </a>
      <a
        class="button outline"
        href={buildOrderUrl(page, listing)}
        aria-label={fillTemplate(web.store.orderLabel, { name: listing.name })}
      >
        <Icon name="logo-whatsapp" />
        {web.store.order}
      </a>
    </li>
  );
}

export function ListingGrid({ page, listings }: { page: PageContext; listings: Listing[] }) {
  return (
    <ul class="grid">
      {listings.map((listing) => (
        <ListingCard page={page} listing={listing} />
      ))}
    </ul>
  );
}
