import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { countDaysBetween } from '@/domain/businessDay';
import { formatBusinessDay } from '@/domain/dayFormat';
import type { DayTotal } from '@/domain/salesFigures';
import { useLanguage } from '@/hooks/usePreferences';

const RELATIVE_DAY_KEYS = ['cashier.today', 'cashier.yesterday'] as const;

interface DayHeaderProps {
  dayTotal: DayTotal;
  today: string;
  currency: string;
}

export function DayHeader({ dayTotal, today, currency }: DayHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { businessDay, amountReceivedMinor } = dayTotal;
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(businessDay, today)];
  const isThisYear = businessDay.slice(0, 4) === today.slice(0, 4);
  const date = formatBusinessDay(businessDay, language, isThisYear ? 'weekdayDayMonth' : 'full');

  return (
    <View accessible role="heading" style={styles.header}>
      {relativeDayKey ? (
        <Text variant="subheading">{t(relativeDayKey)}</Text>
      ) : (
        <Text variant="bodyBold">{date.charAt(0).toUpperCase() + date.slice(1)}</Text>
      )}
      <View style={styles.total}>
        <Text variant="caption" color="textSecondary">
          {t('cashier.history.amountReceived')}
        </Text>
        <Amount amountMinor={amountReceivedMinor} currency={currency} variant="smallBold" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.panelBackground,
  },
  total: {
    flexShrink: 1,
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
