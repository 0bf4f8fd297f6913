import { useTranslation } from 'react-i18next';

import type { StoreSummary } from '@/domain/listing';
import { formatCappedItemCount, formatStoreSubtitle } from '@/domain/storeLabels';

/** Translated phrases that several screens share. */
export function useLabels() {
  const { t } = useTranslation();
  return {
    /** "48 items", or "10 000+ items" at the server's counting cap. */
    formatItemCount(count: number): string {
      return t('common.itemCount', { count, formattedCount: formatCappedItemCount(count) });
    },
    /** "Tailor · Cocody, Abidjan". */
    describeStore(store: Pick<StoreSummary, 'business_type' | 'district'>, cityName: string) {
      return formatStoreSubtitle(
        t(`businessTypes.${store.business_type}`),
        store.district,
        cityName,
      );
    },
  };
}
