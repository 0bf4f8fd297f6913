import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseCount } from '@/domain/count';

/** The state of a field for 1 or more units. The action that takes it checks the upper limit. */
export function useQuantityInput(initialText: string) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const count = parseCount(text, Number.MAX_SAFE_INTEGER);

  if ('errorCode' in count) {
    return { text, setText, value: null, errorText: t(`inputErrors.count.${count.errorCode}`) };
  }
  if (count.value === 0) {
    return { text, setText, value: null, errorText: t('cashier.errors.quantity_zero') };
  }
  return { text, setText, value: count.value, errorText: null };
}
