import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, ConfirmDialog, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatItemForm } from '@/domain/itemForm';
import type { Store } from '@/domain/store';
import { useServices } from '@/hooks/useServices';

import { ItemForm } from './ItemForm';
import { useUnfinishedForm, type FormState, type UnfinishedForm } from './useUnfinishedForm';

interface ItemFormLoaderProps {
  header: ReactNode;
  store: Store;
  /** Names the form among the store's unfinished forms. */
  formKey: string;
  createInitialState: () => FormState;
  onSaved: (itemId: string) => void;
}

function ResumableItemForm({
  header,
  store,
  unfinishedForm,
  createInitialState,
  onSaved,
}: ItemFormLoaderProps & { unfinishedForm: UnfinishedForm }) {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const [blankState] = useState(createInitialState);
  const [restoredState, setRestoredState] = useState(() => {
    const state = unfinishedForm.read();
    // The app can be killed between creating the item and clearing its form.
    const isCreated =
      state?.original === null && state.itemId in sellerSession.state.getState().items;
    return isCreated ? undefined : state;
  });
  const [isConfirming, setIsConfirming] = useState(false);
  const state = restoredState ?? blankState;

  function startOver() {
    unfinishedForm.clear();
    setRestoredState(undefined);
    setIsConfirming(false);
  }

  const restoredBanner = restoredState && (
    <Banner
      tone="neutral"
      icon="time-outline"
      message={t('items.form.restored')}
      action={{ label: t('items.form.startOver'), onPress: () => setIsConfirming(true) }}
      style={styles.banner}
    />
  );

  return (
    <>
      <ItemForm
        key={restoredState ? 'restored' : 'blank'}
        header={header}
        notice={restoredBanner}
        store={store}
        initialState={state}
        pristineValues={
          state.original ? formatItemForm(state.original, store.currency) : blankState.values
        }
        unfinishedForm={unfinishedForm}
        onSaved={() => onSaved(state.itemId)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('items.form.startOverTitle')}
          message={t('seller.form.discardMessage')}
          confirmLabel={t('seller.form.discard')}
          onConfirm={startOver}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Opens the item form with what the seller left unfinished under `formKey`, if anything. */
export function ItemFormLoader(props: ItemFormLoaderProps) {
  const unfinishedForm = useUnfinishedForm(props.store, props.formKey);
  if (!unfinishedForm) return <Screen header={props.header} />;
  return <ResumableItemForm {...props} unfinishedForm={unfinishedForm} />;
}

const styles = StyleSheet.create({ banner: { margin: -spacing.lg, marginBottom: 0 } });
