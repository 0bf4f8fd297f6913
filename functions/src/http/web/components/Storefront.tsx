/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { buildStoreUrl } from '@/domain/links';
import type { PublicStore } from '@/domain/listing';
import { formatPhoneNumber } from '@/domain/phone';
import { formatCappedItemCount, formatStoreSubtitle } from '@/domain/storeLabels';
import { buildWhatsAppUrl } from '@/domain/whatsapp';

import type { PageContext } from '../pageContext';
import { fillTemplate } from '../text';
import { Avatar } from './Avatar';
import { Icon } from './Icon';

/** Formats "Tailor · Cocody, Abidjan · 48 items". */
export function formatStoreSummary({ language, text }: PageContext, store: PublicStore): string {
  const isSingular = new Intl.PluralRules(language).select(store.item_count) === 'one';
  const itemCount = fillTemplate(text.common[isSingular ? 'itemCount_one' : 'itemCount_other'], {
    formattedCount: formatCappedItemCount(store.item_count),
  });
  const businessType = text.businessTypes[store.business_type];
  return `${formatStoreSubtitle(businessType, store.district, store.city_name)} · ${itemCount}`;
}

export function Storefront({ page, store }: { page: PageContext; store: PublicStore }) {
  const { catalogue, web } = page.text;
  const contactMessage = fillTemplate(catalogue.store.contactMessage, {
    store: store.name,
    url: buildStoreUrl(page.settings.publicBaseUrl, store.slug),
  });
  return (
    <div class="bar storefront">
      <div class="container stack">
        <div class="identity">
          <Avatar store={store} />
          <div>
            <h1 dir="auto">{store.name}</h1>
            <p class="meta">{formatStoreSummary(page, store)}</p>
          </div>
        </div>
        {store.description && (
          <p class="description" dir="auto">
            {store.description}
          </p>
        )}
        <div class="contact">
          <a class="button" href={buildWhatsAppUrl(store.whatsapp, contactMessage)}>
            <Icon name="logo-whatsapp" />
            {catalogue.item.messageSeller}
          </a>
          <a class="link meta" href={`tel:${store.whatsapp}`}>
            {fillTemplate(web.store.call, { phone: formatPhoneNumber(store.whatsapp) })}
          </a>
        </div>
      </div>
    </div>
  );
}
