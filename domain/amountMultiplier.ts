interface Multiplier {
  pattern: RegExp;
  powerOfTen: number;
  /** Absent when the word has this meaning in every currency. */
  isUsedWith?(currency: string): boolean;
}

/** "mil" is a thousand in Spanish and Portuguese, but a million in English. */
const THOUSAND_AS_MIL_CURRENCIES =
  'AOA ARS BOB BRL CLP COP CRC CUP CVE DOP GTQ HNL MXN MZN NIO PAB PEN PYG STN UYU VES';

function matchWords(words: string): RegExp {
  return new RegExp(`^ ?(${words})(?![a-zà-ž])`, 'i');
}

const MULTIPLIERS: Multiplier[] = [
  { pattern: matchWords('k|milles?|thousand'), powerOfTen: 3 },
  {
    pattern: matchWords('mil'),
    powerOfTen: 3,
    isUsedWith: (currency) => THOUSAND_AS_MIL_CURRENCIES.includes(currency),
  },
  // In Tunisia "m" abbreviates the millime, a thousandth of a dinar.
  { pattern: matchWords('m'), powerOfTen: 6, isUsedWith: (currency) => currency !== 'TND' },
  { pattern: matchWords('millions?|mill[oó]n(es)?|milh(ão|ao|ões|oes)'), powerOfTen: 6 },
  { pattern: matchWords('bn|billion|milliards?'), powerOfTen: 9 },
];

/** Returns the multiplier, such as "k" or "million", that starts the text after a number. */
export function findMultiplier(suffix: string, currency: string): Multiplier | undefined {
  return MULTIPLIERS.find(
    ({ pattern, isUsedWith }) => pattern.test(suffix) && (isUsedWith?.(currency) ?? true),
  );
}
