const MAX_SLUG_BASE_LENGTH = 40;
const FALLBACK_SLUG_BASE = 'shop';
const SUFFIX_LENGTHS = [4, 8, 32];

// Latin letters that Unicode normalisation does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ɔ: 'o',
  ɛ: 'e',
  ə: 'e',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ɗ: 'd',
  ɖ: 'd',
  ɓ: 'b',
  ƙ: 'k',
  ŋ: 'ng',
  ɲ: 'ny',
};

function buildSlugBase(storeName: string): string {
  return storeName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]/g, (character) => LETTER_REPLACEMENTS[character] ?? ' ')
    .trim()
    .replace(/ +/g, '-')
    .slice(0, MAX_SLUG_BASE_LENGTH)
    .replace(/-$/, '');
}

/** Returns the slugs to try, best first. The last contains all of `storeId`, so it is free. */
export function buildSlugCandidates(storeName: string, storeId: string): string[] {
  const base = buildSlugBase(storeName);
  const idDigits = storeId.replace(/-/g, '').toLowerCase();
  const suffixedSlugs = SUFFIX_LENGTHS.map(
    (length) => `${base || FALLBACK_SLUG_BASE}-${idDigits.slice(0, length)}`,
  );
  return base ? [base, ...suffixedSlugs] : suffixedSlugs;
}
