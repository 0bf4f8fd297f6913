import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

import { formatCityName, normalizeCityName } from './cityName';
import { type Country, findCountry } from './country';
import cityRowsByCountry from './data/cities.json';

/** Stored city ids depend on this namespace, so it must never change. */
const CITY_ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9c35-d2b7a41e90f8';

export const citySchema = z.object({
  id: z.string(),
  country_code: z.string().length(2),
  name: z.string(),
  currency: z.string().length(3),
  time_zone: z.string(),
});
export type City = z.infer<typeof citySchema>;

/** `cities/{id}`. */
export const cityDocumentSchema = citySchema.extend({ item_count: z.int() });
export type CityDocument = z.infer<typeof cityDocumentSchema>;

interface CityRow {
  name: string;
  aliases: string[];
  /** Absent when the city is in the country's main time zone. */
  timeZone?: string;
}

/** A country's rows are joined by "|", and a row is `name=alias=alias@time zone`. */
function parseCityRows(countryCode: string): CityRow[] {
  const rowsByCountry: Record<string, string> = cityRowsByCountry;
  return (rowsByCountry[countryCode]?.split('|') ?? []).map((row) => {
    const [names = '', timeZone] = row.split('@');
    const [name = '', ...aliases] = names.split('=');
    return { name, aliases, timeZone };
  });
}

function buildCity(country: Country, name: string, timeZone = country.time_zone): City {
  return {
    id: createUuidV5(`${country.code}:${normalizeCityName(name)}`, CITY_ID_NAMESPACE),
    country_code: country.code,
    name,
    currency: country.currency,
    time_zone: timeZone,
  };
}

/** Returns the country's main cities, largest first, and none for an unknown `countryCode`. */
export function getBundledCities(countryCode: string): City[] {
  const country = findCountry(countryCode);
  if (!country) return [];
  return parseCityRows(countryCode).map((row) => buildCity(country, row.name, row.timeZone));
}

/**
 * Derives a city offline. Any spelling or alias of a bundled city gives that city; another name
 * gives a new city in the country's main time zone.
 */
export function createCity(countryCode: string, typedName: string): City {
  const country = findCountry(countryCode);
  if (!country) {
    throw new RangeError(`countryCode must be an ISO 3166-1 code, received "${countryCode}"`);
  }
  const key = normalizeCityName(typedName);
  const bundledRow = parseCityRows(countryCode).find((row) =>
    [row.name, ...row.aliases].some((name) => normalizeCityName(name) === key),
  );
  return buildCity(country, bundledRow?.name ?? formatCityName(typedName), bundledRow?.timeZone);
}
