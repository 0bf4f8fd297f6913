import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/CategoryChips';
import { DataState } from '@/components/DataState';
import { ListingGrid, ListingGridSkeleton } from '@/components/listings/ListingGrid';
import { Button, Screen, StateMessage } from '@/components/ui';
import type { City } from '@/domain/city';
import { CATEGORIES, type Category } from '@/domain/taxonomy';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useListings } from '@/hooks/useCatalogue';

import { HomeHeader } from './HomeHeader';

function EmptyCityMessage() {
  const { t } = useTranslation();
  const hasStore = useSellerState((state) => state.status === 'ready');
  return (
    <StateMessage title={t('catalogue.home.emptyTitle')} message={t('catalogue.home.emptyMessage')}>
      {hasStore ? (
        <Button
          label={t('catalogue.home.addItem')}
          icon="add"
          onPress={() => router.push('/items/new')}
        />
      ) : (
        <Button
          label={t('common.openStore')}
          icon="storefront-outline"
          onPress={() => router.push('/open-store')}
        />
      )}
    </StateMessage>
  );
}

interface HomeScreenProps {
  city: City;
  headerAction?: ReactNode;
}

export function HomeScreen({ city, headerAction }: HomeScreenProps) {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category | null>(null);
  const remote = useListings({ cityId: city.id, category });

  const header = (
    <HomeHeader cityName={city.name} action={headerAction}>
      <CategoryChips categories={CATEGORIES} selectedCategory={category} onSelect={setCategory} />
    </HomeHeader>
  );

  const emptyState = category ? (
    <StateMessage
      title={t('catalogue.home.emptyCategoryTitle')}
      message={t('catalogue.home.emptyCategoryMessage', { city: city.name })}
    >
      <Button
        label={t('catalogue.home.showAll')}
        variant="outline"
        onPress={() => setCategory(null)}
      />
    </StateMessage>
  ) : (
    <EmptyCityMessage />
  );

  return (
    <Screen header={header}>
      <DataState remote={remote} skeleton={<ListingGridSkeleton />}>
        {(listings) => (
          <ListingGrid key={category} listings={listings} remote={remote} emptyState={emptyState} />
        )}
      </DataState>
    </Screen>
  );
}
