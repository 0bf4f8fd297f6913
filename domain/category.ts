import { findMentions, type Mention } from './categoryMentions';
import type { BusinessType, Category } from './taxonomy';

/** The categories whose goods have accessories. A "coque en cuir" is not a leather good. */
const ACCESSORY_CATEGORIES: Category[] = [
  'phones',
  'computers',
  'appliances',
  'furniture',
  'spare_parts',
  'building_materials',
];

// The head product decides unless several other words agree against it, as in
// "Carrot brightening body serum".
const HEAD_WEIGHT = 2.4;
const MENTION_WEIGHTS = { english: 1.25, french: 1.25, accessories: 0.25, hints: 0.6 };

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

/** Returns the first product that `mentions` names, or the last noun of its English compound. */
function findHead(mentions: Mention[]): Mention | undefined {
  const firstIndex = mentions.findIndex(({ kind, isExtra }) => kind !== 'hints' && !isExtra);
  if (firstIndex === -1) return undefined;
  const [first, ...following] = mentions.slice(firstIndex);
  let head = first;
  for (const mention of following) {
    const canBeHead = mention.kind === 'english' || mention.kind === 'accessories';
    if (!mention.isAdjacent || (head?.kind === 'french' && !canBeHead)) break;
    if (canBeHead) head = mention;
  }
  return head;
}

/** Returns the category with the most weight in `mentions`; the first mentioned wins a tie. */
function selectCategory(mentions: Mention[], head?: Mention): Category | undefined {
  const weights = new Map<Category, number>();
  for (const mention of mentions) {
    const weight = mention === head ? HEAD_WEIGHT : MENTION_WEIGHTS[mention.kind];
    weights.set(mention.category, (weights.get(mention.category) ?? 0) + weight);
  }
  return [...weights].sort((first, second) => second[1] - first[1])[0]?.[0];
}

/** Returns the category that `name` suggests, or null when the lexicon knows none of its words. */
export function inferCategory(name: string): Category | null {
  const mentions = findMentions(name);
  const head = findHead(mentions);
  if (head?.kind !== 'accessories') return selectCategory(mentions, head) ?? null;

  const owners = mentions.filter(
    ({ kind, category }) => kind !== 'accessories' && ACCESSORY_CATEGORIES.includes(category),
  );
  return selectCategory(owners, findHead(owners)) ?? head.category;
}

/** Returns the normalised words that say what `name` is: "coque" for "Coque iPhone 13". */
export function findProductPhrase(name: string): string | null {
  return findHead(findMentions(name))?.phrase ?? null;
}
