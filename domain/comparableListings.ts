import { findProductPhrase } from './category';
import { findMentions, type Mention } from './categoryMentions';
import { matchesWholeWords } from './search';
import { splitSignificantTokens } from './searchWords';

/** A comma, a plus sign or a spaced dash starts a list of features or of included extras. */
const EXTRAS_PATTERN = /([,+|]|\s[-–]\s).*/s;

function isAccessory({ kind }: Mention): boolean {
  return kind === 'accessories';
}

/** Returns what `name` sells: an accessory that ends it, as in "iPhone 13 case", else its head. */
function findProduct(name: string): Mention | undefined {
  const title = name.replace(EXTRAS_PATTERN, '');
  const titleText = splitSignificantTokens(title).join(' ');
  const lastMention = findMentions(title).at(-1);
  if (lastMention && isAccessory(lastMention)) {
    if (!lastMention.isExtra && titleText.endsWith(lastMention.phrase)) return lastMention;
  }
  const headPhrase = findProductPhrase(name);
  return findMentions(name).find(({ phrase }) => phrase === headPhrase);
}

function isRequestedProduct(product: Mention, requested: Mention): boolean {
  // The phrases "TV stand" and "phone case" contain the word of another product.
  const isOtherKind = isAccessory(product) || product.category !== requested.category;
  if (isOtherKind && !isAccessory(requested)) return false;
  // Either can be the narrower word: an "iPhone" is a "téléphone".
  return (
    matchesWholeWords(product.phrase, requested.phrase) ||
    matchesWholeWords(requested.phrase, product.phrase)
  );
}

/**
 * Keeps the results that are what `queryText` asks for, and so have comparable prices. A query
 * without a product, such as a brand, keeps all but accessories.
 */
export function selectComparableListings<NamedListing extends { name: string }>(
  listings: readonly NamedListing[],
  queryText: string,
): NamedListing[] {
  const requested = findProduct(queryText);
  return listings.filter(({ name }) => {
    const product = findProduct(name);
    if (!product) return true;
    return requested ? isRequestedProduct(product, requested) : !isAccessory(product);
  });
}
