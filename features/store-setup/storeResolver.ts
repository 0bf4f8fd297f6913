import type { TFunction } from 'i18next';
import type { Control, Resolver } from 'react-hook-form';

import { buildResolverError, describeExcessLength } from '@/components/forms/formErrors';
import { getCurrency } from '@/domain/currency';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/domain/limits';
import type { PhoneErrorCode } from '@/domain/phone';
import type { StoreInput } from '@/domain/store';
import {
  getLinkedNumber,
  parseStoreForm,
  type StoreFormContext,
  type StoreFormValues,
} from '@/domain/storeForm';

export type StoreFormControl = Control<StoreFormValues, unknown, StoreInput>;

function describeNumberError(t: TFunction, errorCode: PhoneErrorCode, values: StoreFormValues) {
  const cause = t(`inputErrors.phone.${errorCode}`);
  const isTestable = getLinkedNumber(values) !== null;
  return isTestable ? `${cause} ${t('seller.storeForm.errors.untestedNumber')}` : cause;
}

/** Runs `parseStoreForm` for react-hook-form and translates its error codes. */
export function createStoreResolver(
  t: TFunction,
  context: StoreFormContext,
): Resolver<StoreFormValues, unknown, StoreInput> {
  return (values) => {
    const result = parseStoreForm(values, context);
    if ('value' in result) return { values: result.value, errors: {} };

    const { name, city, district, whatsapp, description } = result.errorCodes;
    const nameMessages = {
      too_short: t('seller.storeForm.errors.nameRequired'),
      too_long: describeExcessLength(t, values.name, MAX_NAME_LENGTH),
    };
    const currency = context.currency && getCurrency(context.currency).label;
    return buildResolverError<StoreFormValues>({
      name: name && nameMessages[name],
      city: city && t(`seller.storeForm.errors.city.${city}`, { currency }),
      district: district && describeExcessLength(t, values.district, MAX_NAME_LENGTH),
      whatsapp: whatsapp && describeNumberError(t, whatsapp, values),
      description:
        description && describeExcessLength(t, values.description, MAX_DESCRIPTION_LENGTH),
    });
  };
}
