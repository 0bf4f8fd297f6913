import { buildLocalPhotoReference, getLocalPhotoId } from '../photoReference';
import type { Store } from '../store';
import { selectNewestChanges } from './fieldEdits';
import type { OperationOf } from './operation';
import type { RecordChanges } from './records';

/** Until a new `logo` is uploaded, buyers keep seeing `previousUrl`. */
function resolveLogo(logo: string | null, previousUrl: string | null) {
  return logo !== null && getLocalPhotoId(logo) !== null
    ? { logo_url: previousUrl, pending_logo: logo }
    : { logo_url: logo, pending_logo: null };
}

export function createStore(operation: OperationOf<'create_store'>): RecordChanges {
  const { store_id, owner_id, slug, currency, timestamp } = operation;
  const { city, logo, ...fields } = operation.input;
  const store: Store = {
    ...fields,
    ...city,
    ...resolveLogo(logo, null),
    id: store_id,
    owner_id,
    slug,
    currency,
    terms_accepted_at: timestamp,
    created_at: timestamp,
    updated_at: timestamp,
    field_updated_at: {},
    deleted_at: null,
  };
  return { stores: [store] };
}

export function updateStore(
  store: Store,
  { changes, timestamp }: OperationOf<'update_store'>,
): RecordChanges {
  const edit = selectNewestChanges(store, changes, timestamp);
  if (!edit) return {};
  const { city, logo, ...fields } = edit.changes;
  const logoFields = logo === undefined ? {} : resolveLogo(logo, store.logo_url);
  return { stores: [{ ...store, ...fields, ...city, ...logoFields, ...edit.timestamps }] };
}

export function attachLogo(
  store: Store,
  { photo_id, url }: OperationOf<'attach_logo'>,
): RecordChanges {
  if (store.pending_logo !== buildLocalPhotoReference(photo_id)) return {};
  return { stores: [{ ...store, ...resolveLogo(url, null) }] };
}
