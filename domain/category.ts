import { CATEGORY_LEXICON } from './categoryLexicon';
import { extractSignificantWords, splitSignificantTokens } from './searchWords';
import { CATEGORIES, type BusinessType, type Category } from './taxonomy';

const DEFAULT_CATEGORIES: Record<BusinessType, Category> = {
  shop: 'other',
  grocery: 'food',
  tailor: 'fashion',
  restaurant: 'food',
  street_food: 'food',
  bakery: 'food',
  salon: 'beauty',
  pharmacy: 'beauty',
  hardware: 'building_materials',
  workshop: 'services',
  mechanic: 'spare_parts',
  carpenter: 'furniture',
  gas_station: 'spare_parts',
  real_estate: 'real_estate',
  other: 'other',
};

/** The category of an item whose seller chose none and whose name suggests none. */
export function getDefaultCategory(businessType: BusinessType): Category {
  return DEFAULT_CATEGORIES[businessType];
}

/** Returns the category that `name` suggests, or null when the lexicon knows none of its words. */
export function inferCategory(name: string): Category | null {
  const stems = extractSignificantWords(name).map(({ stem }) => stem);
  for (const stem of stems) {
    const category = CATEGORIES.find((candidate) =>
      extractSignificantWords(CATEGORY_LEXICON[candidate] ?? '').some((word) => word.stem === stem),
    );
    if (category) return category;
  }
  return null;
}

/** Returns the normalised words that say what `name` is: "coque" for "Coque iPhone 13". */
export function findProductPhrase(name: string): string | null {
  return splitSignificantTokens(name).find((token) => inferCategory(token) !== null) ?? null;
}
