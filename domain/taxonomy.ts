export const CATEGORIES = [
  'phones',
  'fashion',
  'food',
  'shoes',
  'beauty',
  'computers',
  'appliances',
  'furniture',
  'spare_parts',
  'building_materials',
  'real_estate',
  'services',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const BUSINESS_TYPES = [
  'shop',
  'grocery',
  'tailor',
  'restaurant',
  'street_food',
  'bakery',
  'salon',
  'pharmacy',
  'hardware',
  'workshop',
  'mechanic',
  'carpenter',
  'gas_station',
  'real_estate',
  'other',
] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];
