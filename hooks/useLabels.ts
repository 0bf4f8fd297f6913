import { useTranslation } from 'react-i18next';

import type { PublicStore, StoreSummary } from '@/domain/listing';
import { formatCappedItemCount, formatStoreSubtitle } from '@/domain/storeLabels';

/** Translated phrases that several screens share. */
export function useLabels() {
  const { t } = useTranslation();

  /** "48 items", or "10 000+ items" at the server's counting cap. */
  function formatItemCount(count: number): string {
    return t('common.itemCount', { count, formattedCount: formatCappedItemCount(count) });
  }

  /** "Tailor · Cocody, Abidjan". */
  function describeStore(
    store: Pick<StoreSummary, 'business_type' | 'district'>,
    cityName: string,
  ) {
    return formatStoreSubtitle(t(`businessTypes.${store.business_type}`), store.district, cityName);
  }

  /** "Tailor · Cocody, Abidjan · 48 items". A store without items has no count. */
  function describeStoreWithCount(store: PublicStore): string {
    const description = describeStore(store, store.city_name);
    if (store.item_count === 0) return description;
    return `${description} · ${formatItemCount(store.item_count)}`;
  }

  return { formatItemCount, describeStore, describeStoreWithCount };
}
