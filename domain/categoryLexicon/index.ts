import type { Category } from '../taxonomy';

export const CATEGORY_LEXICON: Partial<Record<Category, string>> = {
  phones: 'phone, téléphone, iphone, tecno, infinix',
  computers: 'computer, laptop, ordinateur',
  fashion: 'dress, robe, shirt, chemise, pagne',
  shoes: 'shoes, chaussures, sandales, baskets',
  food: 'rice, riz, pain, bread, poulet, chicken',
  appliances: 'fridge, frigo, réfrigérateur',
};
