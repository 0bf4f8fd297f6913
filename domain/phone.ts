// The "max" metadata validates a number's digits; the smaller default accepts a missing digit.
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './typedText';

export type PhoneErrorCode =
  | 'empty'
  | 'invalid_characters'
  | 'multiple_numbers'
  | 'unknown_calling_code'
  | 'too_short'
  | 'too_long'
  | 'now_ten_digits'
  | 'invalid_number';

const E164_PATTERN = /^\+[1-9]\d{7,14}$/;

/** Côte d'Ivoire (in 2021) and Benin (in 2024) went from 8 to 10 digits. */
const RETIRED_EIGHT_DIGIT_PATTERN = /^\+(225|229)\d{8}$/;

const LABEL_PATTERN = /^(t[eé]l([eé]phone)?|phone|mobile|cel{1,2}|contact|whatsapp)[ .:]*/i;
const WHATSAPP_LINK_PATTERN =
  /^(?:https?:\/\/)?(?:wa\.me\/|api\.whatsapp\.com\/send\/?\?phone=)\+?(\d+)\/?(?:[?&].*)?$/i;

/** Removes the punctuation that people and address books put in a number, and a label or link. */
function removeFormatting(text: string): string {
  return normalizeTypedText(text)
    .replace(LABEL_PATTERN, '')
    .replace(WHATSAPP_LINK_PATTERN, '+$1')
    .replace(/[+\uff0b]+/g, '+')
    .replace(/[ ()[\]"'.\-\u2010-\u2015\u2212]|[,;]$/g, '');
}

/** "00" is understood as "+" everywhere, also where the dialling prefix differs (009 in Nigeria). */
function replaceDialOutPrefix(digits: string): string {
  return digits.replace(/^\+?00(?=[1-9])/, '+');
}

function getDefaultCountry(countryCode: string) {
  return isSupportedCountry(countryCode) ? countryCode : undefined;
}

function parseValidNumber(digits: string, countryCode: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(digits, getDefaultCountry(countryCode));
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Reads "+221 0771234567", whose country has no trunk prefix for the library to remove. */
function parseWithoutTrunkZero(digits: string): string | null {
  const callingCode = parsePhoneNumberFromString(digits)?.countryCallingCode;
  if (!callingCode || !digits.startsWith(`+${callingCode}0`)) return null;
  // Where numbers can start with 0, the excess digit can be any other.
  if (parseValidNumber(digits.slice(0, -1), '')) return null;
  return parseValidNumber(digits.replace(`+${callingCode}0`, `+${callingCode}`), '');
}

function findErrorCode(digits: string, countryCode: string): PhoneErrorCode {
  const defaultCountry = getDefaultCountry(countryCode);
  const parsedNumber = parsePhoneNumberFromString(digits, defaultCountry)?.number ?? '';
  if (RETIRED_EIGHT_DIGIT_PATTERN.test(parsedNumber)) return 'now_ten_digits';
  switch (validatePhoneNumberLength(digits, defaultCountry)) {
    case 'INVALID_COUNTRY':
      return 'unknown_calling_code';
    case 'NOT_A_NUMBER':
    case 'TOO_SHORT':
      return 'too_short';
    case 'TOO_LONG':
      return 'too_long';
  }
  // A mobile number with one digit missing or added can have the length of another number type.
  if (parseValidNumber(`${digits}0`, countryCode)) return 'too_short';
  return parseValidNumber(digits.slice(0, -1), countryCode) ? 'too_long' : 'invalid_number';
}

/** Converts an international number, or a national number of `countryCode`, to valid E.164. */
export function normalizePhoneNumber(
  text: string,
  countryCode: string,
): ParseResult<string, PhoneErrorCode> {
  const compactText = removeFormatting(text);
  if (compactText === '') return { errorCode: 'empty' };
  if (/\d{7}\D+\d{7}/.test(compactText)) return { errorCode: 'multiple_numbers' };
  const digits = compactText.replace(/\//g, '');
  if (!/^\+?\d*$/.test(digits)) return { errorCode: 'invalid_characters' };

  const internationalDigits = replaceDialOutPrefix(digits);
  const value =
    parseValidNumber(internationalDigits, countryCode) ??
    parseValidNumber(digits, countryCode) ??
    parseWithoutTrunkZero(internationalDigits);
  return value ? { value } : { errorCode: findErrorCode(internationalDigits, countryCode) };
}

/**
 * Returns any well-formed E.164 number, valid or not, or null. A WhatsApp account keeps the form
 * that its number had at registration, so the digits of an international number are not rewritten.
 */
export function parseUnverifiedPhoneNumber(text: string, countryCode: string): string | null {
  const digits = replaceDialOutPrefix(removeFormatting(text));
  const phoneNumber = /^\d+$/.test(digits)
    ? parsePhoneNumberFromString(digits, getDefaultCountry(countryCode))?.number
    : digits;
  return phoneNumber && E164_PATTERN.test(phoneNumber) ? phoneNumber : null;
}

/** Groups an E.164 number's digits for display: "+225 07 01 23 45 67". */
export function formatPhoneNumber(phoneNumber: string): string {
  // The library ends Ivorian numbers with a group of four, but they are written in pairs.
  if (phoneNumber.startsWith('+225')) return `+225${phoneNumber.slice(4).replace(/\d\d?/g, ' $&')}`;
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  return parsedNumber?.number === phoneNumber ? parsedNumber.formatInternational() : phoneNumber;
}

/** `formatPhoneNumber` with no-break spaces, for a number inside a sentence. */
export function formatNoBreakPhoneNumber(phoneNumber: string): string {
  return formatPhoneNumber(phoneNumber).replaceAll(' ', '\u00a0');
}

/** Returns "+225" for "CI", and null for a territory without a calling code. */
export function getCallingCode(countryCode: string): string | null {
  return isSupportedCountry(countryCode) ? `+${getCountryCallingCode(countryCode)}` : null;
}

/** Returns the ISO 3166 code of an E.164 number's country, and null when it has none. */
export function getPhoneCountryCode(phoneNumber: string): string | null {
  return parsePhoneNumberFromString(phoneNumber)?.country ?? null;
}
