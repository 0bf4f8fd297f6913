import { useTranslation } from 'react-i18next';

import { describeSaveError } from '@/components/forms/formErrors';
import { MAX_AMOUNT_MINOR, MAX_QUANTITY, MAX_SALE_LINE_COUNT, MAX_STOCK } from '@/domain/limits';
import { formatAmount, formatCount, type AmountErrorCode } from '@/domain/money';
import { cashier } from '@/locales/en/cashier';
import { inputErrors } from '@/locales/en/inputErrors';

function isCashierErrorCode(errorCode: string): errorCode is keyof typeof cashier.errors {
  return errorCode in cashier.errors;
}

function isAmountErrorCode(errorCode: string): errorCode is AmountErrorCode {
  return errorCode in inputErrors.amount;
}

/** Returns a function that translates the `errorCode` of an amount, a cart change or a write. */
export function useErrorText(currency: string): (errorCode: string) => string {
  const { t } = useTranslation();
  return (errorCode) => {
    if (isAmountErrorCode(errorCode)) return t(`inputErrors.amount.${errorCode}`);
    if (!isCashierErrorCode(errorCode)) return describeSaveError(t, errorCode);
    return t(`cashier.errors.${errorCode}`, {
      maxAmount: formatAmount(MAX_AMOUNT_MINOR, currency),
      maxQuantity: formatCount(MAX_QUANTITY),
      maxLineCount: formatCount(MAX_SALE_LINE_COUNT),
      maxStock: formatCount(MAX_STOCK),
    });
  };
}
