import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, IconButton, Screen } from '@/components/ui';
import type { FavouriteKind } from '@/domain/savedFavourite';

import { FavouriteList } from './FavouriteList';
import { KindTabs } from './KindTabs';

export function FavouritesScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<FavouriteKind>('item');

  const header = (
    <Header
      title={t('common.tabs.favourites')}
      hasBackButton={false}
      actions={
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <KindTabs selectedKind={kind} onSelect={setKind} />
    </Header>
  );

  return (
    <Screen header={header}>
      <FavouriteList key={kind} kind={kind} />
    </Screen>
  );
}
