import { findCountry } from '@/domain/country';
import { getStore } from '@/domain/operations/records';
import { buildSlugCandidates } from '@/domain/slug';
import { getStoreLogo, type StoreInput } from '@/domain/store';

import type { AccountSession } from '../accountSession';
import { isEmpty, omitUnchanged, submitAction, type ActionResult } from './actionResult';

export async function createStore(
  session: AccountSession,
  input: StoreInput,
): Promise<ActionResult> {
  if (getStore(session.getView().records)) return { value: null };
  const currency = findCountry(input.city.country_code)?.currency;
  if (!currency) return { errorCode: 'invalid_input' };
  const store_id = session.context.generateUuid();
  const [slug = store_id] = buildSlugCandidates(input.name, store_id);
  const owner_id = session.account.id;
  return submitAction(session, { type: 'create_store', store_id, owner_id, slug, currency, input });
}

export async function updateStore(
  session: AccountSession,
  input: Partial<StoreInput>,
): Promise<ActionResult<null, 'currency_mismatch'>> {
  const store = getStore(session.getView().records);
  if (!store) return { errorCode: 'no_store' };
  if (input.city && findCountry(input.city.country_code)?.currency !== store.currency) {
    return { errorCode: 'currency_mismatch' };
  }
  const { city_id, city_name, country_code, time_zone } = store;
  const changes = omitUnchanged<StoreInput>(
    { ...input, logo: input.logo && session.photoFiles.resolveReference(input.logo) },
    { ...store, city: { city_id, city_name, country_code, time_zone }, logo: getStoreLogo(store) },
  );
  if (isEmpty(changes)) return { value: null };
  return submitAction(session, { type: 'update_store', changes });
}
