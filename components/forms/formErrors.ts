import type { TFunction } from 'i18next';
import type { FieldErrors, FieldValues, ResolverError } from 'react-hook-form';

/** Builds a react-hook-form resolver's result from the message of each invalid field. */
export function buildResolverError<Values extends FieldValues>(messages: {
  [Name in keyof Values]?: string;
}): ResolverError<Values> {
  const errorEntries = Object.entries(messages)
    .filter(([, message]) => message !== undefined)
    .map(([name, message]) => [name, { type: 'validate', message }]);
  return { values: {}, errors: Object.fromEntries(errorEntries) as FieldErrors<Values> };
}

export function describeExcessLength(t: TFunction, text: string, maxLength: number): string {
  return t('seller.form.tooLong', { length: text.trim().length, maxLength });
}

/** Describes the `errorCode` of a failed write of the seller session. */
export function describeSaveError(t: TFunction, errorCode: string): string {
  if (errorCode === 'storage_failed') return t('common.saveFailed');
  if (errorCode === 'item_missing') return t('seller.backup.reasons.item_missing');
  return t('seller.form.invalid');
}
