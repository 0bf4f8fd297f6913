/** Names of the Firestore collections that both the app and the functions use. */
export const COLLECTIONS = {
  cities: 'cities',
  sellers: 'sellers',
  sellerClocks: 'seller_clocks',
  stores: 'stores',
  storeSlugs: 'store_slugs',
  storeOwners: 'store_owners',
  items: 'items',
  publicStores: 'public_stores',
  listings: 'listings',
  priceHistory: 'price_history',
  devices: 'devices',
  favourites: 'favourites',
  reports: 'reports',
  notices: 'notices',
} as const;
