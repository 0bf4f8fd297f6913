/**
 * The vocabulary of one category, as comma-separated words and phrases. Case, accents, plurals
 * and filler words make no difference, and the longest phrase wins.
 */
export interface Lexicon {
  /** English product names. In a compound the last one decides: a "shoe rack" is a rack. */
  english: string;
  /** French, local and model names. In a compound the first one decides: "table TV". */
  french: string;
  /** Products that take the category of what they are for, and this one when that is unknown. */
  accessories?: string;
  /** Brands and typical words. They decide only when the name has no product. */
  hints?: string;
}
