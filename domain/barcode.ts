import { normalizeTypedText } from './typedText';

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Restores the zeros that UPC-E omits. Its seventh digit says where they belong. */
function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) {
    return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns one form for every encoding of a product code: UPC-A, UPC-E and a zero-padded GTIN-14
 * become EAN-13. EAN-8 keeps its 8 digits, and any other code is only trimmed.
 */
export function normalizeBarcode(text: string): string {
  const code = normalizeTypedText(text);
  const digits = code.replace(/[ -]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits)) return code;
  const isUpcE = /^0\d{7}$/.test(digits) && hasValidCheckDigit(expandUpcE(digits));
  if (digits.length === 8 && !isUpcE) return digits;
  const gtin14 = (isUpcE ? expandUpcE(digits) : digits).padStart(14, '0');
  const isPaddedEan8 = /^0{6}[1-9]/.test(gtin14);
  return gtin14.replace(isPaddedEan8 ? /^0{6}/ : /^0/, '');
}
