/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getThumbnailUrl } from '@/domain/links';
import type { StoreSummary } from '@/domain/listing';
import { extractInitials } from '@/domain/storeLabels';

export function Avatar({ store }: { store: StoreSummary }) {
  if (store.logo_url) return <img class="avatar" src={getThumbnailUrl(store.logo_url)} alt="" />;
  return (
    <span class="avatar" aria-hidden="true">
      {extractInitials(store.name)}
    </span>
  );
}
