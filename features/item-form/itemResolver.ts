import type { TFunction } from 'i18next';
import type { Control, Resolver } from 'react-hook-form';

import { buildResolverError, describeExcessLength } from '@/components/forms/formErrors';
import type { Item, ItemInput } from '@/domain/item';
import { findItemByBarcode, parseItemForm, type ItemFormValues } from '@/domain/itemForm';
import { MAX_BARCODE_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/domain/limits';

export type ItemFormControl = Control<ItemFormValues, unknown, ItemInput>;

/** Runs `parseItemForm` for react-hook-form and translates its error codes. */
export function createItemResolver(
  t: TFunction,
  currency: string,
  getOtherItems: () => Item[],
): Resolver<ItemFormValues, unknown, ItemInput> {
  return (values) => {
    const otherItems = getOtherItems();
    const result = parseItemForm(values, currency, otherItems);
    if ('value' in result) return { values: result.value, errors: {} };

    const { photos, price, name, stock, low_stock_threshold, description, barcode } =
      result.errorCodes;
    const nameMessages = {
      too_short: t('items.form.errors.nameTooShort'),
      too_long: describeExcessLength(t, values.name, MAX_NAME_LENGTH),
    };
    const barcodeMessages = {
      in_use: t('items.form.errors.barcodeInUse', {
        name: findItemByBarcode(otherItems, values.barcode)?.name,
      }),
      too_long: describeExcessLength(t, values.barcode, MAX_BARCODE_LENGTH),
    };
    return buildResolverError<ItemFormValues>({
      photos: photos && t('items.form.errors.photoRequired'),
      price: price && t(`inputErrors.amount.${price}`),
      name: name && nameMessages[name],
      stock: stock && t(`inputErrors.count.${stock}`),
      low_stock_threshold: low_stock_threshold && t(`inputErrors.count.${low_stock_threshold}`),
      description:
        description && describeExcessLength(t, values.description, MAX_DESCRIPTION_LENGTH),
      barcode: barcode && barcodeMessages[barcode],
    });
  };
}
