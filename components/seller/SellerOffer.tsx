import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';

import { Awning, Banner, Button, Icon, Text, type IconName } from '../ui';

const BENEFIT_KEYS = ['first', 'second', 'third'] as const;

const BENEFIT_ICONS = {
  sell: { first: 'camera-outline', second: 'logo-whatsapp', third: 'pricetag-outline' },
  cashier: { first: 'receipt-outline', second: 'bar-chart-outline', third: 'cloud-done-outline' },
  myStore: { first: 'location-outline', second: 'qr-code-outline', third: 'pricetag-outline' },
} as const satisfies Record<string, Record<(typeof BENEFIT_KEYS)[number], IconName>>;

export type SellerTab = keyof typeof BENEFIT_ICONS;

function DeletionNotice() {
  const { t } = useTranslation();
  const { sellerSession } = useServices();
  const notice = useSellerState((state) => state.deletionNotice);
  if (!notice) return null;
  return (
    <Banner
      tone="warning"
      icon="information-circle-outline"
      message={t(`seller.offer.${notice}`)}
      action={{
        label: t('common.close'),
        onPress: () => void sellerSession.dismissDeletionNotice(),
      }}
    />
  );
}

/** What a seller gets, shown in place of a screen that needs a store. */
export function SellerOffer({ tab }: { tab: SellerTab }) {
  const { t } = useTranslation();
  const isSignedOut = useSellerState((state) => state.status === 'signed_out');
  const openStore = () => router.push({ pathname: '/open-store', params: { from: tab } });

  return (
    <>
      <DeletionNotice />
      <View style={styles.content}>
        <ScrollView style={styles.card}>
          <Awning stripeCount={9} />
          <View style={styles.cardBody}>
            <Text variant="heading" role="heading">
              {t(`seller.offer.${tab}.title`)}
            </Text>
            {BENEFIT_KEYS.map((key) => (
              <View key={key} style={styles.benefit}>
                <View style={styles.benefitIcon}>
                  <Icon name={BENEFIT_ICONS[tab][key]} size={20} color="accentText" />
                </View>
                <Text style={styles.benefitText}>{t(`seller.offer.${tab}.${key}`)}</Text>
              </View>
            ))}
          </View>
        </ScrollView>
        <Button label={t('common.openStore')} icon="storefront-outline" onPress={openStore} />
        {isSignedOut && (
          <Button label={t('seller.offer.signIn')} variant="link" onPress={openStore} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.lg },
  // The card scrolls when it does not fit, so that the buttons stay on screen.
  card: {
    flexGrow: 0,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.panel,
    backgroundColor: colors.inputBackground,
  },
  cardBody: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  benefitText: { flex: 1 },
});
