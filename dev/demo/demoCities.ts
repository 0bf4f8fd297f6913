import type { DemoCity } from './demoTypes';
import { ABIDJAN_STORES } from './stores/abidjan';
import { LAGOS_STORES } from './stores/lagos';
import { NAIROBI_STORES } from './stores/nairobi';

const IVORY_COAST = { countryCode: 'CI', timeZone: 'Africa/Abidjan', currency: 'XOF' };

export const DEMO_CITIES = {
  abidjan: { name: 'Abidjan', ...IVORY_COAST, stores: ABIDJAN_STORES },
  lagos: {
    name: 'Lagos',
    countryCode: 'NG',
    timeZone: 'Africa/Lagos',
    currency: 'NGN',
    stores: LAGOS_STORES,
  },
  nairobi: {
    name: 'Nairobi',
    countryCode: 'KE',
    timeZone: 'Africa/Nairobi',
    currency: 'KES',
    stores: NAIROBI_STORES,
  },
  korhogo: { name: 'Korhogo', ...IVORY_COAST, stores: [] },
} satisfies Record<string, DemoCity>;
