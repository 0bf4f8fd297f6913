import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Awning, Button, Text } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';

/** Invites the seller to share the catalogue, and to add a first item while it is empty. */
export function NextStepCard({ isEmpty }: { isEmpty: boolean }) {
  const { t } = useTranslation();

  return (
    <View style={styles.card}>
      <Awning height={20} stripeCount={12} />
      <View style={styles.body}>
        <Text variant="heading" color="textOnFill" role="heading">
          {t(isEmpty ? 'seller.myStore.firstItemTitle' : 'seller.myStore.shareTitle')}
        </Text>
        <Text variant="small" color="textOnDark" style={styles.message}>
          {t(isEmpty ? 'items.list.emptyMessage' : 'seller.myStore.shareMessage')}
        </Text>
        <Button
          label={t(isEmpty ? 'items.add' : 'seller.myStore.share')}
          icon={isEmpty ? 'add' : 'share-social-outline'}
          variant="accent"
          onPress={() => router.push(isEmpty ? '/items/new' : '/share-catalogue')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.textPrimary,
  },
  body: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.md },
  message: { marginBottom: spacing.sm },
});
