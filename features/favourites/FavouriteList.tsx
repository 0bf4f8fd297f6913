import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SavedResultsBanner } from '@/components/DataState';
import { Button, Note, RecordList, StateMessage } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { FavouriteKind } from '@/domain/savedFavourite';
import { useBuyerState, useFavouritesRefresh } from '@/hooks/useBuyer';

import { SavedItemRow } from './SavedItemRow';
import { SavedStoreRow } from './SavedStoreRow';

export function FavouriteList({ kind }: { kind: FavouriteKind }) {
  const { t } = useTranslation();
  const { error, isRefreshing, refresh } = useFavouritesRefresh(kind);
  const favourites = Object.values(useBuyerState((records) => records.favourites))
    .filter((favourite) => favourite.kind === kind)
    .sort((first, second) => second.created_at - first.created_at);
  const uninstallNote = <Note message={t('favourites.uninstallNote')} style={styles.note} />;

  if (favourites.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <StateMessage
          icon={kind === 'item' ? 'heart-outline' : 'storefront-outline'}
          title={t(`favourites.${kind}.emptyTitle`)}
          message={t(`favourites.${kind}.emptyMessage`)}
        >
          <Button label={t('favourites.browse')} onPress={() => router.navigate('/')} />
        </StateMessage>
        {uninstallNote}
      </ScrollView>
    );
  }

  return (
    <>
      {error && <SavedResultsBanner />}
      <RecordList
        testID="favourite-list"
        data={favourites}
        keyExtractor={(favourite) => favourite.target.id}
        renderItem={({ item }) =>
          item.kind === 'item' ? (
            <SavedItemRow savedItem={item} />
          ) : (
            <SavedStoreRow savedStore={item} />
          )
        }
        ListFooterComponent={uninstallNote}
        refreshing={isRefreshing}
        onRefresh={refresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  note: { margin: spacing.lg },
});
