import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncBanner } from '@/components/seller/SyncStatus';
import {
  Button,
  Footer,
  Header,
  IconButton,
  Screen,
  SearchField,
  ScrollingStateMessage,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/limits';
import { useSellerItems } from '@/hooks/seller/useSellerItems';

import { AddedItemBanner } from './AddedItemBanner';
import { FilterChips } from './FilterChips';
import { ItemAction, type ItemActionRequest } from './ItemAction';
import type { ItemFilter } from './itemFilters';
import { ItemList } from './ItemList';

interface MyItemsScreenProps {
  /** The item that the seller has just created. */
  addedItemId?: string;
}

export function MyItemsScreen({ addedItemId }: MyItemsScreenProps) {
  const { t } = useTranslation();
  const items = useSellerItems();
  const [filter, setFilter] = useState<ItemFilter>('all');
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [action, setAction] = useState<ItemActionRequest | null>(null);
  const isSearching = searchText !== null;
  const hasItems = items.length > 0;

  function showAllItems() {
    setFilter('all');
    setSearchText(null);
  }

  const header = (
    <Header
      title={t('items.list.title')}
      actions={
        hasItems && (
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            accessibilityLabel={t(isSearching ? 'items.list.closeSearch' : 'items.list.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        )
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t('items.list.search')}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          style={styles.search}
        />
      )}
    </Header>
  );

  const footer = (
    <Footer>
      <Button
        label={t(addedItemId ? 'items.list.addAnother' : 'items.add')}
        icon="add"
        onPress={() => router.push('/items/new')}
      />
    </Footer>
  );

  if (!hasItems) {
    return (
      <Screen header={header} footer={footer}>
        <SyncBanner />
        <ScrollingStateMessage
          title={t('items.list.emptyTitle')}
          message={t('items.list.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={footer}>
      <SyncBanner />
      {addedItemId && <AddedItemBanner itemId={addedItemId} />}
      <FilterChips items={items} selectedFilter={filter} onSelect={setFilter} />
      <ItemList
        items={items}
        filter={filter}
        searchText={searchText ?? ''}
        onAction={setAction}
        onShowAll={showAllItems}
      />
      {action && <ItemAction request={action} onChange={setAction} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
