import { normalizeCityName } from '@/domain/cityName';

import { CITY_NAMES_BY_COUNTRY, EXCLUDED_NAMES_BY_COUNTRY } from './cityCorrections';
import { AFRICAN_COUNTRY_CODES } from './countryTables';

export interface GeoNamesRecord {
  name: string;
  featureCode: string;
  latitude: number;
  longitude: number;
  population: number;
  timezone: string;
}

interface SelectedCity {
  /** The displayed name, then the aliases. */
  names: string[];
  /** Absent for a city that GeoNames lacks. */
  timeZone?: string;
}

const AFRICAN_SELECTION = { maxCityCount: 45, minPopulation: 15_000 };
const DEFAULT_SELECTION = { maxCityCount: 10, minPopulation: 100_000 };
const MIN_CITY_COUNT = 3;

/** Sections of a city, localities, and historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLL', 'PPLH', 'PPLQ', 'PPLW', 'PPLCH'];
const KILOMETRES_PER_DEGREE = 111;

function splitEntries(entries: string | undefined): string[] {
  return entries?.split('|').map((entry) => entry.trim()) ?? [];
}

function includesName(names: string[], name: string): boolean {
  return names.some((other) => normalizeCityName(other) === normalizeCityName(name));
}

function calculateDistanceKm(first: GeoNamesRecord, second: GeoNamesRecord): number {
  const longitudeScale = Math.cos((first.latitude * Math.PI) / 180);
  const longitudeDelta = (first.longitude - second.longitude) * longitudeScale;
  return Math.hypot(first.latitude - second.latitude, longitudeDelta) * KILOMETRES_PER_DEGREE;
}

/** A record inside a larger city's built-up area is a district, unless it is the capital. */
function isDistrictOf(record: GeoNamesRecord, largerCity: GeoNamesRecord): boolean {
  const radiusKm = largerCity.population >= 1_000_000 ? 15 : 6;
  return record.featureCode !== 'PPLC' && calculateDistanceKm(record, largerCity) < radiusKm;
}

/** Removes the macrons and dots of scholarly transliteration, which no shop sign uses. */
function simplifyName(name: string): string {
  return /[āīūḩḑţẕ]/i.test(name) ? name.normalize('NFD').replace(/[\u0300-\u036f‘]/g, '') : name;
}

/** Selects a country's main cities from its `records`, which are ordered by falling population. */
export function selectCities(countryCode: string, records: GeoNamesRecord[]): SelectedCity[] {
  const { maxCityCount, minPopulation } = AFRICAN_COUNTRY_CODES.includes(countryCode)
    ? AFRICAN_SELECTION
    : DEFAULT_SELECTION;
  const excludedNames = splitEntries(EXCLUDED_NAMES_BY_COUNTRY[countryCode]);
  const corrections = splitEntries(CITY_NAMES_BY_COUNTRY[countryCode]).map((entry) =>
    entry.split('='),
  );

  const selected: (SelectedCity & { record: GeoNamesRecord })[] = [];
  for (const record of records) {
    const correctedNames = corrections.find((names) => includesName(names, record.name));
    const isLargeEnough = record.population >= minPopulation && selected.length < maxCityCount;
    const isRequired = record.featureCode === 'PPLC' || selected.length < MIN_CITY_COUNT;
    if (!correctedNames && !isLargeEnough && !isRequired) continue;
    if (selected.some((city) => includesName(city.names, record.name))) continue;
    const isDistrict =
      EXCLUDED_FEATURE_CODES.includes(record.featureCode) ||
      includesName(excludedNames, record.name) ||
      selected.some((city) => isDistrictOf(record, city.record));
    if (isDistrict && !correctedNames) continue;
    const names = correctedNames ?? [simplifyName(record.name)];
    selected.push({ names, timeZone: record.timezone, record });
  }

  const addedCities = corrections
    .filter((names) => !selected.some((city) => city.names === names))
    .map((names) => ({ names }));
  return [...selected, ...addedCities];
}
