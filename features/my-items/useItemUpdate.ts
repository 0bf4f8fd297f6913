import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSaveError } from '@/components/forms/formErrors';
import type { ItemInput } from '@/domain/item';
import { useServices } from '@/hooks/useServices';

/** Saves a one-field edit. `error` is the field's message, from validation or a failed write. */
export function useItemUpdate(itemId: string, onSaved: () => void) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const [error, setError] = useState<string | null>(null);

  async function updateItem(changes: Partial<ItemInput>) {
    const result = await sellerSession.updateItem(itemId, changes);
    if ('value' in result) onSaved();
    else setError(describeSaveError(t, result.errorCode));
  }

  return { updateItem, error, setError };
}
