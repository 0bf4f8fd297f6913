import { cashier } from './cashier';
import { catalogue } from './catalogue';
import { common } from './common';
import { favourites } from './favourites';
import { inputErrors } from './inputErrors';
import { items } from './items';
import { search } from './search';
import { seller } from './seller';
import { settings } from './settings';
import { share } from './share';
import { businessTypes, categories } from './taxonomy';

export const en = {
  businessTypes,
  cashier,
  catalogue,
  categories,
  common,
  favourites,
  inputErrors,
  items,
  search,
  seller,
  settings,
  share,
};
