import { extractSignificantWords } from './searchWords';

// Words that occur in the names of many unrelated goods.
const COMMON_WORDS = `
  men women homme femme ladies kids enfant unisex
  black white blue red grey noir blanc bleu rouge gris
  new neuf original generic fashion quality high big large long grand mini smart portable
  casual set pack pcs pieces lot pro plus max ram rom usb inch pouces kg g ml l cm mm gb go sans fil wireless
  rent sale louer vendre location vente`;

const COMMON_STEMS = new Set(extractSignificantWords(COMMON_WORDS).map(({ stem }) => stem));

/** A common word makes a poor search key, so the query planner prefers any other word. */
export function isCommonStem(stem: string): boolean {
  return COMMON_STEMS.has(stem);
}
