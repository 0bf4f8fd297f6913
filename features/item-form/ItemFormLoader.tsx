import type { ReactNode } from 'react';

import { ResumableForm } from '@/components/forms/ResumableForm';
import type { Store } from '@/domain/store';
import { useServices } from '@/hooks/useServices';
import { getAccountKeyPrefix } from '@/services/storageKeys';

import { ItemForm } from './ItemForm';
import { itemFormStateSchema, type ItemFormState } from './itemFormState';

interface ItemFormLoaderProps {
  header: ReactNode;
  store: Store;
  /** Names the form among the store's unfinished forms. */
  formKey: string;
  createBlankState: () => ItemFormState;
  onSaved: (itemId: string) => void;
}

/** Opens the item form with what the seller left unfinished under `formKey`, if anything. */
export function ItemFormLoader({ store, onSaved, ...props }: ItemFormLoaderProps) {
  const { sellerSession } = useServices();
  return (
    <ResumableForm
      {...props}
      storageKey={`${getAccountKeyPrefix(store.owner_id)}item-forms/${store.id}`}
      schema={itemFormStateSchema}
      isAlreadySaved={({ original, itemId }) =>
        original === null && sellerSession.state.getState().items.has(itemId)
      }
    >
      {(session) => (
        <ItemForm
          header={props.header}
          store={store}
          session={session}
          onSaved={() => onSaved(session.initialState.itemId)}
        />
      )}
    </ResumableForm>
  );
}
