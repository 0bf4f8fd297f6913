import type { FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordList, StateMessage, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { CartLine } from '@/domain/cart';
import type { Item } from '@/domain/item';
import { useServices } from '@/hooks/useServices';

import { createEmptyLine, createFreeAmountLine } from './cartLines';
import type { SaleProps } from './cartStore';
import { FreeAmountRows } from './FreeAmountRows';
import { SaleRow } from './SaleRow';
import { useSaleItems } from './useSaleItems';

interface SaleItemListProps extends SaleProps {
  ref: Ref<FlashListRef<Item>>;
  queryText: string;
  pinnedItemIds: readonly string[];
  onEdit: (line: CartLine) => void;
}

/** The items that match `queryText`, and the free amounts. */
export function SaleItemList({
  ref,
  store,
  cart,
  queryText,
  pinnedItemIds,
  onEdit,
}: SaleItemListProps) {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const items = useSaleItems(queryText, pinnedItemIds);
  const isSearching = queryText.trim() !== '';
  const emptyCause = isSearching ? 'noMatch' : 'noItems';
  // The keyboard leaves room for only a few rows, so the matches come first.
  const areMatchesFirst = isSearching && items.length > 0;
  const suggestedLabel = items.length === 0 ? queryText : '';

  const freeAmountRows = (
    <FreeAmountRows
      store={store}
      cart={cart}
      onEdit={onEdit}
      onAdd={() => onEdit(createFreeAmountLine(generateUuid(), suggestedLabel))}
    />
  );

  const header = (
    <>
      {freeAmountRows}
      {items.length > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('cashier.sale.longPressHint')}
        </Text>
      )}
    </>
  );

  return (
    <RecordList
      ref={ref}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <SaleRow
          store={store}
          cart={cart}
          onEdit={onEdit}
          item={item}
          defaultLine={createEmptyLine(item)}
        />
      )}
      ListHeaderComponent={areMatchesFirst ? null : header}
      ListFooterComponent={areMatchesFirst ? freeAmountRows : null}
      ListEmptyComponent={
        <StateMessage
          icon={isSearching ? 'search-outline' : 'keypad-outline'}
          title={t(`cashier.sale.${emptyCause}Title`)}
          message={t(`cashier.sale.${emptyCause}Message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
