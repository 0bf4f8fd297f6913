import type { DemoCity } from './demoTypes';
import { ABIDJAN_STORES } from './stores/abidjan';
import { LAGOS_STORES } from './stores/lagos';
import { NAIROBI_STORES } from './stores/nairobi';

export const DEMO_CITIES = {
  abidjan: { name: 'Abidjan', countryCode: 'CI', stores: ABIDJAN_STORES },
  lagos: { name: 'Lagos', countryCode: 'NG', stores: LAGOS_STORES },
  nairobi: { name: 'Nairobi', countryCode: 'KE', stores: NAIROBI_STORES },
  korhogo: { name: 'Korhogo', countryCode: 'CI', stores: [] },
} satisfies Record<string, DemoCity>;
