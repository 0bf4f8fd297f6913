import { ELECTRONICS_SYNONYMS } from './electronics';

/**
 * The synonym table, one rule a line.
 *
 * - `a, b, c`: each of these expressions finds the others.
 * - `a, b > c, d`: `a` and `b` also find the narrower `c` and `d`, but not the reverse.
 * - `=glasses`: this spelling only, because the singular has another meaning.
 *
 * Case, accents, regular plurals and filler words need no rule. Add a phrase only when its
 * word-by-word translation fails, because a phrase replaces the synonyms of its words.
 */
export const SYNONYM_RULES = [ELECTRONICS_SYNONYMS].flatMap((table) => table.trim().split('\n'));
