import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Avatar,
  Button,
  Header,
  Note,
  Screen,
  sharedStyles,
  StateMessage,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useStoreBlocking } from '@/hooks/useStoreBlocking';

export function BlockedStoresScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { blockedStores, unblockStore } = useStoreBlocking();

  return (
    <Screen header={<Header title={t('favourites.block.listTitle')} />}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        {blockedStores.map(({ id, name }) => (
          <View key={id} style={sharedStyles.listRow}>
            <Avatar name={name} />
            <Text numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Button
              label={t('favourites.block.unblock')}
              accessibilityLabel={t('favourites.block.unblockNamed', { name })}
              variant="link"
              onPress={() => unblockStore(id)}
            />
          </View>
        ))}
        {blockedStores.length > 0 ? (
          <Note message={t('favourites.block.note')} style={styles.note} />
        ) : (
          <StateMessage
            icon="ban-outline"
            title={t('favourites.block.emptyTitle')}
            message={t('favourites.block.emptyMessage')}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  name: { flex: 1 },
  note: { margin: spacing.lg },
});
