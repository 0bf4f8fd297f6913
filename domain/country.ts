import countryRows from './data/countries.json';
import type { Language } from './language';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  names: Record<Language, string>;
  currency: string;
  /** The time zone of the country's largest city. */
  time_zone: string;
}

/** A row is `code|currency|time zone|English name|French name`, the last omitted when equal. */
function parseCountryRow(row: string): Country {
  const [code = '', currency = '', time_zone = '', en = '', fr = en] = row.split('|');
  return { code, names: { en, fr }, currency, time_zone };
}

/** Every inhabited country and territory, ordered by code. */
export const COUNTRIES: readonly Country[] = countryRows.map(parseCountryRow);

export function findCountry(code: string): Country | undefined {
  return COUNTRIES.find((country) => country.code === code);
}
