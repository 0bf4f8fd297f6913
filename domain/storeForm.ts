import type { City } from './city';
import { combineFields, parseOptionalText, parseRequiredLine } from './formFields';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from './limits';
import type { ParseResult } from './parseResult';
import {
  formatPhoneNumber,
  normalizePhoneNumber,
  parseUnverifiedPhoneNumber,
  type PhoneErrorCode,
} from './phone';
import { getStoreLogo, type Store, type StoreInput } from './store';
import type { BusinessType } from './taxonomy';

/** The store form's fields as typed. */
export interface StoreFormValues {
  logo: string | null;
  name: string;
  business_type: BusinessType;
  city: City | null;
  district: string;
  whatsapp: string;
  description: string;
}

export interface StoreFormContext {
  /** The currency that the city must have, or null before the store exists. */
  currency: string | null;
  /** E.164 numbers that need no validation: the saved number, and those tested in WhatsApp. */
  trustedNumbers: readonly string[];
}

export function createStoreForm(signInNumber: string, city: City | null): StoreFormValues {
  return {
    logo: null,
    name: '',
    business_type: 'shop',
    city,
    district: '',
    whatsapp: formatPhoneNumber(signInNumber),
    description: '',
  };
}

export function getStoreInput(store: Store): StoreInput {
  const { name, business_type, district, whatsapp, description } = store;
  const { city_id, city_name, country_code, time_zone } = store;
  const city = { city_id, city_name, country_code, time_zone };
  return { name, business_type, district, whatsapp, description, city, logo: getStoreLogo(store) };
}

export function formatStoreForm(store: Store): StoreFormValues {
  const { city_id, city_name, country_code, currency, time_zone } = store;
  return {
    logo: getStoreLogo(store),
    name: store.name,
    business_type: store.business_type,
    city: { id: city_id, name: city_name, country_code, currency, time_zone },
    district: store.district ?? '',
    whatsapp: formatPhoneNumber(store.whatsapp),
    description: store.description ?? '',
  };
}

/** Returns the number that the WhatsApp field's link opens, or null when it is not well formed. */
export function getLinkedNumber({ whatsapp, city }: StoreFormValues): string | null {
  const countryCode = city?.country_code ?? '';
  const result = normalizePhoneNumber(whatsapp, countryCode);
  return 'value' in result ? result.value : parseUnverifiedPhoneNumber(whatsapp, countryCode);
}

/** A WhatsApp account can keep a retired form of its number, so a trusted number stays as typed. */
function parseWhatsAppNumber(
  { whatsapp, city }: StoreFormValues,
  trustedNumbers: readonly string[],
): ParseResult<string, PhoneErrorCode> {
  const countryCode = city?.country_code ?? '';
  const typedNumber = parseUnverifiedPhoneNumber(whatsapp, countryCode);
  if (typedNumber && trustedNumbers.includes(typedNumber)) return { value: typedNumber };
  return normalizePhoneNumber(whatsapp, countryCode);
}

function parseCity(
  city: City | null,
  currency: string | null,
): ParseResult<StoreInput['city'], 'required' | 'currency_mismatch'> {
  if (!city) return { errorCode: 'required' };
  if (currency !== null && city.currency !== currency) return { errorCode: 'currency_mismatch' };
  const { id, name, country_code, time_zone } = city;
  return { value: { city_id: id, city_name: name, country_code, time_zone } };
}

export function parseStoreForm(values: StoreFormValues, context: StoreFormContext) {
  return combineFields({
    logo: { value: values.logo },
    name: parseRequiredLine(values.name, 1, MAX_NAME_LENGTH),
    business_type: { value: values.business_type },
    city: parseCity(values.city, context.currency),
    district: parseOptionalText(values.district, MAX_NAME_LENGTH),
    whatsapp: parseWhatsAppNumber(values, context.trustedNumbers),
    description: parseOptionalText(values.description, MAX_DESCRIPTION_LENGTH),
  });
}
