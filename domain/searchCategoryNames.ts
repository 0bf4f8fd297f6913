import { createWord, splitQueryTokens } from './searchWords';
import { CATEGORIES, type Category } from './taxonomy';

const CATEGORY_NAMES: Record<Category, string> = {
  phones: 'phones, mobile phones, cell phones, téléphones, téléphones portables, téléphonie',
  fashion: 'fashion, clothes, clothing, mode, vêtements, habits, habillement, prêt-à-porter',
  food: 'food, foodstuff, groceries, alimentation, aliments, nourriture, vivres',
  shoes: 'shoes, footwear, chaussures',
  beauty: 'beauty, beauty products, cosmetics, beauté, produits de beauté, cosmétiques',
  computers: 'computers, computing, ordinateurs, informatique',
  appliances: 'appliances, home appliances, électroménager, électro-ménager, appareils ménagers',
  furniture: 'furniture, meubles, mobilier, ameublement',
  spare_parts:
    'spare parts, car parts, auto parts, pièces détachées, pièces auto, pièces de rechange',
  building_materials: 'building materials, construction, matériaux, matériaux de construction',
  real_estate: 'real estate, property, immobilier',
  services: 'services, prestations',
  other: 'other, autres, divers',
};

function getNameId(name: string): string {
  return splitQueryTokens(name)
    .map((token) => createWord(token).stem)
    .sort()
    .join(' ');
}

const CATEGORIES_BY_NAME_ID = new Map(
  CATEGORIES.flatMap((category) =>
    CATEGORY_NAMES[category].split(',').map((name) => [getNameId(name), category] as const),
  ),
);

export const CATEGORY_NAME_TEXT = Object.values(CATEGORY_NAMES).join(', ');

/** Returns the category whose English or French name is the whole of `queryText`. */
export function findCategoryByName(queryText: string): Category | null {
  return CATEGORIES_BY_NAME_ID.get(getNameId(queryText)) ?? null;
}
