import { BEAUTY_SYNONYMS } from './beauty';
import { ELECTRONICS_SYNONYMS } from './electronics';
import { FASHION_SYNONYMS } from './fashion';
import { FOOD_SYNONYMS } from './food';
import { GENERAL_SYNONYMS } from './general';
import { HARDWARE_SYNONYMS } from './hardware';
import { HOME_SYNONYMS } from './home';
import { TRADE_SYNONYMS } from './trades';

/**
 * The synonym table, one rule a line. An indented line continues the rule above it.
 *
 * - `a, b, c`: each of these expressions finds the others.
 * - `a, b > c, d`: `a` and `b` also find the narrower `c` and `d`, but not the reverse.
 * - `=glasses`: this spelling only, because the singular has another meaning.
 *
 * Case, accents, regular plurals and filler words need no rule. Add a phrase only when its
 * word-by-word translation fails, because a phrase replaces the synonyms of its words.
 */
export const SYNONYM_RULES = [
  BEAUTY_SYNONYMS,
  ELECTRONICS_SYNONYMS,
  FASHION_SYNONYMS,
  FOOD_SYNONYMS,
  GENERAL_SYNONYMS,
  HARDWARE_SYNONYMS,
  HOME_SYNONYMS,
  TRADE_SYNONYMS,
].flatMap((table) => table.trim().split(/\n(?! )/));
