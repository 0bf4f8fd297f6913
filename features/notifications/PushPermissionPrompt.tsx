import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Panel, Sheet, Text } from '@/components/ui';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { spacing } from '@/constants/theme';
import { useBuyerState, usePriceAlertState } from '@/hooks/useBuyer';
import { useServices } from '@/hooks/useServices';
import { hasSavedItem } from '@/services/buyer/priceAlerts';

/** Gives the reason before the OS dialog. It appears once, at the first saved item. */
export function PushPermissionPrompt() {
  const { t } = useTranslation();
  const { priceAlerts } = useServices().buyerSession;
  const showSaveFeedback = useSaveFeedback();
  const { choice, permission } = usePriceAlertState();
  const isRelevant = useBuyerState(hasSavedItem);
  if (!isRelevant || choice !== 'unasked' || permission !== 'requestable') return null;

  const deferChoice = () => showSaveFeedback(priceAlerts.saveChoice('deferred'));

  return (
    <Sheet title={t('favourites.alerts.promptTitle')} onClose={deferChoice}>
      <Panel background="successTint" style={styles.reason}>
        <Icon name="trending-down" size={28} color="successText" />
        <Text color="successText" style={styles.reasonText}>
          {t('favourites.alerts.promptReason')}
        </Text>
      </Panel>
      <View>
        <Button
          label={t('favourites.alerts.accept')}
          icon="notifications-outline"
          onPress={() => showSaveFeedback(priceAlerts.saveChoice('on'))}
        />
        <Button label={t('favourites.alerts.notNow')} variant="link" onPress={deferChoice} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  reasonText: { flex: 1 },
});
