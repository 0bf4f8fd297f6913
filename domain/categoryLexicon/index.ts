import type { Category } from '../taxonomy';

import { APPLIANCES } from './appliances';
import { BEAUTY } from './beauty';
import { BUILDING_MATERIALS } from './buildingMaterials';
import { COMPUTERS } from './computers';
import { FASHION } from './fashion';
import { FOOD } from './food';
import { FURNITURE } from './furniture';
import type { Lexicon } from './lexicon';
import { OTHER } from './other';
import { PHONES } from './phones';
import { REAL_ESTATE } from './realEstate';
import { SERVICES } from './services';
import { SHOES } from './shoes';
import { SPARE_PARTS } from './spareParts';

export const CATEGORY_LEXICONS: Record<Category, Lexicon> = {
  phones: PHONES,
  fashion: FASHION,
  food: FOOD,
  shoes: SHOES,
  beauty: BEAUTY,
  computers: COMPUTERS,
  appliances: APPLIANCES,
  furniture: FURNITURE,
  spare_parts: SPARE_PARTS,
  building_materials: BUILDING_MATERIALS,
  real_estate: REAL_ESTATE,
  services: SERVICES,
  other: OTHER,
};
