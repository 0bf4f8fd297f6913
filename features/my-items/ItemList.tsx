import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncRefresh } from '@/components/seller/useSyncRefresh';
import { Button, RecordList, StateMessage } from '@/components/ui';
import type { Item } from '@/domain/item';
import { filterByTypedText } from '@/domain/search';

import type { ItemActionRequest } from './ItemAction';
import { matchesItemFilter, type ItemFilter } from './itemFilters';
import { ItemRow } from './ItemRow';

function NoMatchMessage({ onShowAll }: { onShowAll: () => void }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="search-outline"
      title={t('items.list.noMatchTitle')}
      message={t('items.list.noMatchMessage')}
    >
      <Button label={t('items.list.showAll')} variant="outline" onPress={onShowAll} />
    </StateMessage>
  );
}

interface ItemListProps {
  items: readonly Item[];
  filter: ItemFilter;
  searchText: string;
  onAction: (request: ItemActionRequest) => void;
  onShowAll: () => void;
}

export function ItemList({ items, filter, searchText, onAction, onShowAll }: ItemListProps) {
  const refresh = useSyncRefresh();
  const listRef = useRef<FlashListRef<Item>>(null);
  // Deferred, so that a typed character appears before the list is searched.
  const queryText = useDeferredValue(searchText);
  const visibleItems = filterByTypedText(items, queryText).filter((item) =>
    matchesItemFilter(item, filter),
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, queryText]);

  return (
    <RecordList
      ref={listRef}
      data={visibleItems}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ItemRow item={item} onAction={onAction} />}
      ListEmptyComponent={<NoMatchMessage onShowAll={onShowAll} />}
      {...refresh}
    />
  );
}
