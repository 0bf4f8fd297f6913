import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Item } from '@/domain/item';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { useServices } from '@/hooks/useServices';

import { createFreeAmountLine } from './cartLines';
import type { CartStore, SaleProps } from './cartStore';
import { LineSheet } from './LineSheet';
import { SaleItemList } from './SaleItemList';
import { ScanButton } from './ScanButton';

function listLineIds(cart: CartStore): string[] {
  return cart.getState().lines.map(({ id }) => id);
}

/** Fills the cart by tap, search, scan or free amount. */
export function ItemPicker({ store, cart }: SaleProps) {
  const { t } = useTranslation();
  const { sellerSession, generateUuid } = useServices();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [queryText, setQueryText] = useState('');
  // A snapshot of the cart, so that a row does not move when it is tapped.
  const [pinnedItemIds, setPinnedItemIds] = useState(() => listLineIds(cart));
  // A keystroke renders only the field. The list follows, and skips queries that are superseded.
  const deferredQueryText = useDeferredValue(queryText);

  // A store without items sells only free amounts, so it starts on that form.
  const [editedLine, setEditedLine] = useState(() => {
    const hasItems = sellerSession.state.getState().items.size > 0;
    const hasLines = cart.getState().lines.length > 0;
    return hasItems || hasLines ? null : createFreeAmountLine(generateUuid(), '');
  });

  function changeQuery(text: string) {
    setQueryText(text);
    if (text.trim() === '') setPinnedItemIds(listLineIds(cart));
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={t('cashier.sale.findItem')}
          value={queryText}
          onChangeText={changeQuery}
          maxLength={MAX_NAME_LENGTH}
          style={styles.searchField}
        />
        <ScanButton store={store} cart={cart} onAdded={() => changeQuery('')} />
      </View>
      <SaleItemList
        ref={listRef}
        store={store}
        cart={cart}
        queryText={deferredQueryText}
        pinnedItemIds={pinnedItemIds}
        onEdit={setEditedLine}
      />
      {editedLine && (
        <LineSheet
          store={store}
          cart={cart}
          line={editedLine}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  searchField: { flex: 1 },
});
