import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Header,
  ListSkeleton,
  RecordList,
  Screen,
  SearchField,
  StateMessage,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { CartLine } from '@/domain/cart';
import type { Item } from '@/domain/item';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { Store } from '@/domain/store';
import { useSellerItems } from '@/hooks/seller/useSellerItems';
import { useServices } from '@/hooks/useServices';

import { ITEM_PHOTO_SIZE } from '../shared/ItemPhoto';
import type { CartStore, SaleProps } from './cartStore';
import { ClearCartButton } from './ClearCartButton';
import { FreeAmountRows } from './FreeAmountRows';
import { LineSheet } from './LineSheet';
import { SaleFooter } from './SaleFooter';
import { SaleRow } from './SaleRow';
import { ScanButton } from './ScanButton';
import { createEmptyLine, useCart } from './useCart';
import { useSaleItems } from './useSaleItems';

function createFreeAmountLine(id: string, label: string): CartLine {
  return { id, item_id: null, label, qty: 1, unit_minor: 0 };
}

function listLineIds(cart: CartStore): string[] {
  return cart.getState().lines.map(({ id }) => id);
}

function ItemPicker({ store, cart }: SaleProps) {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const hasItems = useSellerItems().length > 0;
  const [queryText, setQueryText] = useState('');
  // A snapshot of the cart, so that a row does not move when it is tapped.
  const [pinnedItemIds, setPinnedItemIds] = useState(() => listLineIds(cart));
  const items = useSaleItems(queryText, pinnedItemIds);
  // A store without items sells only free amounts, so it starts on that form.
  const [editedLine, setEditedLine] = useState(() =>
    hasItems || cart.getState().lines.length > 0 ? null : createFreeAmountLine(generateUuid(), ''),
  );
  const listRef = useRef<FlashListRef<Item>>(null);
  const emptyCause = hasItems ? 'noMatch' : 'noItems';

  function changeQuery(text: string) {
    setQueryText(text);
    setPinnedItemIds(listLineIds(cart));
    listRef.current?.scrollToTop();
  }

  function addFreeAmount() {
    setEditedLine(createFreeAmountLine(generateUuid(), items.length === 0 ? queryText : ''));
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
      <RecordList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <SaleRow
            store={store}
            cart={cart}
            item={item}
            defaultLine={createEmptyLine(item)}
            onEdit={setEditedLine}
          />
        )}
        ListHeaderComponent={
          <FreeAmountRows store={store} cart={cart} onAdd={addFreeAmount} onEdit={setEditedLine} />
        }
        ListEmptyComponent={
          <StateMessage
            icon={hasItems ? 'search-outline' : 'keypad-outline'}
            title={t(`cashier.sale.${emptyCause}Title`)}
            message={t(`cashier.sale.${emptyCause}Message`)}
          />
        }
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

export function NewSaleScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const cart = useCart(store);
  return (
    <Screen
      header={
        <Header title={t('cashier.sale.title')} actions={cart && <ClearCartButton cart={cart} />} />
      }
      footer={cart && <SaleFooter store={store} cart={cart} />}
    >
      {cart ? (
        <ItemPicker store={store} cart={cart} />
      ) : (
        <ListSkeleton photoSize={ITEM_PHOTO_SIZE} />
      )}
    </Screen>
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
