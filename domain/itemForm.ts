import { z } from 'zod';

import { normalizeBarcode } from './barcode';
import { parseCount, type CountErrorCode } from './count';
import { combineFields, parseOptionalText, parseRequiredLine } from './formFields';
import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  getItemPhotos,
  itemInputSchema,
  type Item,
  type ItemInput,
} from './item';
import {
  MAX_BARCODE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_STOCK,
  MIN_ITEM_NAME_LENGTH,
} from './limits';
import { formatAmountInput, parseAmount } from './money';
import type { ParseResult } from './parseResult';

/** The item form's fields as typed. A null `category` leaves the choice to `inferCategory`. */
export const itemFormSchema = itemInputSchema
  .pick({ photos: true, category: true, is_draft: true })
  .extend({
    price: z.string(),
    name: z.string(),
    stock: z.string(),
    low_stock_threshold: z.string(),
    description: z.string(),
    barcode: z.string(),
  });
export type ItemFormValues = z.infer<typeof itemFormSchema>;

export const EMPTY_ITEM_FORM: ItemFormValues = {
  photos: [],
  price: '',
  name: '',
  category: null,
  stock: '',
  low_stock_threshold: String(DEFAULT_LOW_STOCK_THRESHOLD),
  description: '',
  barcode: '',
  is_draft: false,
};

export function getItemInput(item: Item): ItemInput {
  const { name, price_minor, category, description, low_stock_threshold, barcode, stock } = item;
  return {
    name,
    price_minor,
    category,
    description,
    low_stock_threshold,
    barcode,
    stock,
    photos: getItemPhotos(item),
    is_draft: item.status === 'draft',
  };
}

export function formatItemForm(input: ItemInput, currency: string): ItemFormValues {
  return {
    photos: input.photos,
    price: formatAmountInput(input.price_minor, currency),
    name: input.name,
    category: input.category,
    stock: String(input.stock ?? ''),
    low_stock_threshold: String(input.low_stock_threshold),
    description: input.description ?? '',
    barcode: input.barcode ?? '',
    is_draft: input.is_draft,
  };
}

/** A blank field is null: the stock is not tracked. */
export function parseStock(text: string): ParseResult<number | null, CountErrorCode> {
  const result = parseCount(text, MAX_STOCK);
  return 'errorCode' in result && result.errorCode === 'empty' ? { value: null } : result;
}

function parsePhotos(values: ItemFormValues): ParseResult<string[], 'required'> {
  const isMissing = values.photos.length === 0 && !values.is_draft;
  return isMissing ? { errorCode: 'required' } : { value: values.photos };
}

export function findItemByBarcode(items: readonly Item[], text: string): Item | undefined {
  const barcode = normalizeBarcode(text);
  return items.find((item) => item.barcode === barcode);
}

function parseBarcode(
  text: string,
  otherItems: readonly Item[],
): ParseResult<string | null, 'too_long' | 'in_use'> {
  if (findItemByBarcode(otherItems, text)) return { errorCode: 'in_use' };
  return parseOptionalText(normalizeBarcode(text), MAX_BARCODE_LENGTH);
}

/** `otherItems` are the store's items except the one being edited. */
export function parseItemForm(
  values: ItemFormValues,
  currency: string,
  otherItems: readonly Item[],
) {
  const result = combineFields({
    photos: parsePhotos(values),
    price: parseAmount(values.price, currency),
    name: parseRequiredLine(values.name, MIN_ITEM_NAME_LENGTH, MAX_NAME_LENGTH),
    stock: parseStock(values.stock),
    low_stock_threshold: parseStock(values.low_stock_threshold),
    description: parseOptionalText(values.description, MAX_DESCRIPTION_LENGTH),
    barcode: parseBarcode(values.barcode, otherItems),
  });
  if ('errorCodes' in result) return result;

  const { price, low_stock_threshold, ...fields } = result.value;
  const value: ItemInput = {
    ...fields,
    price_minor: price,
    low_stock_threshold: low_stock_threshold ?? DEFAULT_LOW_STOCK_THRESHOLD,
    category: values.category,
    is_draft: values.is_draft,
  };
  return { value };
}

/** True for a change of more than half, which is often a missing or extra zero. */
export function isLargePriceChange(oldPriceMinor: number, newPriceMinor: number): boolean {
  return 2 * Math.abs(newPriceMinor - oldPriceMinor) > oldPriceMinor;
}
