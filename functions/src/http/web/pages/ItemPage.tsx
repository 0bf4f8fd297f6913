/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { buildItemUrl, getThumbnailUrl } from '@/domain/links';
import { getPriceBeforeRecentDrop, type Listing } from '@/domain/listing';
import { formatAmount, formatDecimalAmount } from '@/domain/money';
import { formatPhoneNumber } from '@/domain/phone';
import { formatStoreSubtitle } from '@/domain/storeLabels';

import { Avatar } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Layout } from '../components/Layout';
import { ListingGrid } from '../components/ListingGrid';
import { buildOrderUrl } from '../orderUrl';
import type { PageContext } from '../pageContext';
import { describeProduct } from '../structuredData';
import { fillTemplate } from '../text';

interface ItemPageProps {
  page: PageContext;
  listing: Listing;
  relatedListings: Listing[];
  /** Counts from 1. Any value without a photo selects the first. */
  photoNumber: number;
}

/** Loads one full photo. The others are thumbnails that link to this page with their number. */
function Gallery({ page, listing, photoNumber }: ItemPageProps) {
  const { photo_urls: photoUrls } = listing;
  const selectedUrl = photoUrls[photoNumber - 1] ?? photoUrls[0];
  return (
    <div>
      <a class="photo" href={selectedUrl}>
        <img src={selectedUrl} alt={listing.name} />
      </a>
      {photoUrls.length > 1 && (
        <div class="thumbnails">
          {photoUrls.map((url, index) => (
            <a
              href={page.buildLink(`/i/${listing.id}`, { photo: index + 1 })}
              aria-current={url === selectedUrl ? 'true' : undefined}
            >
              <img
                loading="lazy"
                src={getThumbnailUrl(url)}
                alt={fillTemplate(page.text.catalogue.item.openPhoto, {
                  position: index + 1,
                  total: photoUrls.length,
                })}
              />
            </a>
          ))}
        </div>
      )}
    </div>
  );
}

function Summary({ page, listing }: ItemPageProps) {
  const { catalogue, categories, web } = page.text;
  const previousMinor = getPriceBeforeRecentDrop(listing, page.nowMs);
  const previousPrice = previousMinor ? formatAmount(previousMinor, listing.currency) : null;
  const date = new Date(listing.price_updated_at).toLocaleDateString(
    page.language === 'en' ? 'en-GB' : 'fr',
    { dateStyle: 'medium', timeZone: 'UTC' },
  );
  return (
    <div class="stack summary">
      <p>
        <span class="price">{formatAmount(listing.price_minor, listing.currency)}</span>
        {previousPrice && (
          <s
            class="meta"
            role="img"
            aria-label={fillTemplate(catalogue.item.previousPrice, { price: previousPrice })}
          >
            {previousPrice}
          </s>
        )}
      </p>
      <h1 dir="auto">{listing.name}</h1>
      <p class="meta">
        {categories[listing.category]} · {fillTemplate(web.item.priceDate, { date })}
      </p>
    </div>
  );
}

export function ItemPage(props: ItemPageProps) {
  const { page, listing, relatedListings } = props;
  const { businessTypes, catalogue, web } = page.text;
  const { store } = listing;
  const storeLink = page.buildLink(`/s/${store.slug}`);
  const subtitle = formatStoreSubtitle(
    businessTypes[store.business_type],
    store.district,
    listing.city_name,
  );
  const title = `${listing.name} · ${formatAmount(listing.price_minor, listing.currency)}`;
  const metadata = {
    canonicalUrl: buildItemUrl(page.settings.publicBaseUrl, listing.id),
    description: `${store.name} · ${subtitle}`,
    imageUrl: listing.photo_urls[0],
    price: {
      amount: formatDecimalAmount(listing.price_minor, listing.currency),
      currency: listing.currency,
    },
    structuredData: describeProduct(page.settings.publicBaseUrl, listing),
  };

  return (
    <Layout
      page={page}
      title={title}
      metadata={metadata}
      appPath={`/i/${listing.id}`}
      invitesSellers
    >
      <div class="container stack item">
        <Gallery {...props} />
        <div class="stack">
          <Summary {...props} />
          <div class="order">
            <a class="button" href={buildOrderUrl(page, listing)}>
              <Icon name="logo-whatsapp" />
              {catalogue.item.messageSeller}
            </a>
          </div>
          <a class="identity seller" href={storeLink}>
            <Avatar store={store} />
            <div>
              <b dir="auto">{store.name}</b>
              <p class="meta">{subtitle}</p>
            </div>
            <Icon name="chevron-forward-outline" />
          </a>
          {listing.description && (
            <p class="description" dir="auto">
              {listing.description}
            </p>
          )}
          <div class="meta">
            <p class="tip">
              <Icon name="shield-checkmark-outline" />
              {catalogue.item.safetyTip}
            </p>
            <a class="link" href={`tel:${store.whatsapp}`}>
              {fillTemplate(web.store.call, { phone: formatPhoneNumber(store.whatsapp) })}
            </a>
          </div>
        </div>
      </div>
      {relatedListings.length > 0 && (
        <div class="container stack related">
          <h2 class="serif">{web.item.moreFromStore}</h2>
          <ListingGrid page={page} listings={relatedListings} />
          <a class="button outline pages" href={storeLink}>
            {web.item.wholeCatalogue}
          </a>
        </div>
      )}
    </Layout>
  );
}
