import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

/** Writes a store and its two claims in one batch. A claim given as null is left out. */
export function createStore({ id: ownerId, client }, fields = {}, claims = {}) {
  const store = {
    id: randomUUID(),
    owner_id: ownerId,
    slug: `shop-${randomUUID()}`,
    currency: 'XOF',
    name: 'Chez Awa',
    business_type: 'tailor',
    city_id: randomUUID(),
    city_name: 'Abidjan',
    country_code: 'CI',
    time_zone: 'Africa/Abidjan',
    district: null,
    whatsapp: '+2250701234567',
    logo_url: null,
    pending_logo: null,
    description: null,
    terms_accepted_at: 1,
    created_at: 1,
    updated_at: 1,
    field_updated_at: {},
    synced_at: serverTimestamp(),
    ...fields,
  };
  const { ownerClaim, slugClaim } = {
    ownerClaim: { store_id: store.id },
    slugClaim: { store_id: store.id, owner_id: ownerId },
    ...claims,
  };
  const batch = client.batch().set(client.doc(`stores/${store.id}`), store);
  if (ownerClaim) batch.set(client.doc(`store_owners/${ownerId}`), ownerClaim);
  if (slugClaim) batch.set(client.doc(`store_slugs/${store.slug}`), slugClaim);
  return batch.commit();
}
