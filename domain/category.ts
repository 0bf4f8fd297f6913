import { findMentions, type Mention } from './categoryMentions';
import { findThesaurusEntries } from './searchThesaurus';
import { extractSignificantWords } from './searchWords';
import type { BusinessType, Category } from './taxonomy';

/** The categories whose hints say what an accessory is for. A "coque orange" is not food. */
const ACCESSORY_CATEGORIES: Category[] = [
  'phones',
  'computers',
  'appliances',
  'furniture',
  'spare_parts',
  'building_materials',
];

/** A bag, a lamp or a fan that is made for one of these belongs with it. */
const DEVICE_CATEGORIES: Category[] = ['phones', 'computers', 'spare_parts'];

/** A "clé pour voiture" is still a tool, and a "table pour PC" is still furniture. */
const STANDALONE_CATEGORIES: Category[] = [
  'building_materials',
  'furniture',
  'services',
  'real_estate',
];

const CONTAINER_PATTERN = /^(assiette|bag|basket|bassine|bucket|panier|sac|seau)s?$/;

// The head product decides unless several other words agree against it, as in
// "Carrot brightening body serum".
const HEAD_WEIGHT = 2.4;
const MENTION_WEIGHTS = { english: 1.25, french: 1.25, accessories: 0.25, hints: 0.6 };
const MIN_WEIGHT_MARGIN = 0.2;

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

/** True for "sac de riz" and "bucket of paint", which sell the contents. */
function isContainerOf({ phrase }: Mention, next: Mention | undefined): boolean {
  const isBulkGood = next?.category === 'food' || next?.category === 'building_materials';
  return CONTAINER_PATTERN.test(phrase) && isBulkGood && next.kind !== 'hints' && !next.isAdjacent;
}

/** Returns the first product that `mentions` names, or the last noun of its English compound. */
function findHead(mentions: Mention[]): Mention | undefined {
  const firstIndex = mentions.findIndex(({ kind, isExtra }) => kind !== 'hints' && !isExtra);
  if (firstIndex === -1) return undefined;
  const [first, ...following] = mentions.slice(firstIndex);
  if (first && isContainerOf(first, following[0])) return findHead(following);
  let head = first;
  for (const mention of following) {
    const canBeHead = mention.kind === 'english' || mention.kind === 'accessories';
    if (!mention.isAdjacent || (head?.kind === 'french' && !canBeHead)) break;
    if (canBeHead) head = mention;
  }
  return head;
}

/** Returns the category with the most weight in `mentions`, unless another is nearly equal. */
function selectCategory(mentions: Mention[], head?: Mention): Category | undefined {
  const weights = new Map<Category, number>();
  for (const mention of mentions) {
    const weight = mention === head ? HEAD_WEIGHT : MENTION_WEIGHTS[mention.kind];
    weights.set(mention.category, (weights.get(mention.category) ?? 0) + weight);
  }
  const [best, runnerUp] = [...weights].sort((first, second) => second[1] - first[1]);
  return best && best[1] - (runnerUp?.[1] ?? 0) >= MIN_WEIGHT_MARGIN ? best[0] : undefined;
}

function inferFromMentions(mentions: Mention[]): Category | null {
  const head = findHead(mentions);
  const device = mentions.find(
    ({ isPurpose, category }) => isPurpose && DEVICE_CATEGORIES.includes(category),
  );
  if (device && head && !STANDALONE_CATEGORIES.includes(head.category)) return device.category;
  if (head?.kind !== 'accessories') return selectCategory(mentions, head) ?? null;

  const owners = mentions.filter(({ kind, category }) =>
    kind === 'hints' ? ACCESSORY_CATEGORIES.includes(category) : kind !== 'accessories',
  );
  return selectCategory(owners, findHead(owners)) ?? head.category;
}

/** Finds the products among the synonyms of the first word of `name`: "kuku" is chicken. */
function findSynonymMentions(name: string): Mention[] {
  return findThesaurusEntries(extractSignificantWords(name).slice(0, 1))
    .flatMap(({ synonyms }) => synonyms)
    .flatMap(({ words }) => findMentions(words.map(({ text }) => text).join(' ')))
    .filter(({ kind }) => kind !== 'hints');
}

/** Returns the category that `name` suggests, or null when its words are unknown or conflict. */
export function inferCategory(name: string): Category | null {
  const mentions = findMentions(name);
  return inferFromMentions(mentions.length > 0 ? mentions : findSynonymMentions(name));
}

/** Returns the seller's choice, else what the name suggests, else the business type's default. */
export function resolveCategory(
  item: { name: string; category: Category | null },
  businessType: BusinessType,
): Category {
  return item.category ?? inferCategory(item.name) ?? DEFAULT_CATEGORIES[businessType];
}

/** Returns the normalised words that say what `name` is: "coque" for "Coque iPhone 13". */
export function findProductPhrase(name: string): string | null {
  return findHead(findMentions(name))?.phrase ?? null;
}
