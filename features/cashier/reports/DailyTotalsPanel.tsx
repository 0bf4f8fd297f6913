import { useFocusEffect } from 'expo-router';
import type { TFunction } from 'i18next';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount, Panel, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { formatBusinessDay } from '@/domain/dayFormat';
import { formatAmount } from '@/domain/money';
import type { DayTotal } from '@/domain/salesFigures';
import { useDailyTotals } from '@/hooks/seller/useCashierFigures';
import { useLanguage } from '@/hooks/usePreferences';

import { DailyChart } from './DailyChart';
import { DayStepper } from './DayStepper';

function describeDay(t: TFunction, { saleCount }: DayTotal): string {
  return saleCount > 0
    ? t('cashier.saleCount', { count: saleCount })
    : t('cashier.reports.noSales');
}

/** "12 sales · 14 000 F more than yesterday". */
function describeToday(t: TFunction, today: DayTotal, yesterday: DayTotal, currency: string) {
  const saleCount = today.saleCount > 0 ? describeDay(t, today) : t('cashier.reports.noSalesYet');
  const differenceMinor = today.amountReceivedMinor - yesterday.amountReceivedMinor;
  if (differenceMinor === 0) {
    if (today.amountReceivedMinor === 0) return saleCount;
    return `${saleCount} · ${t('cashier.reports.sameAsYesterday')}`;
  }
  const amount = formatAmount(Math.abs(differenceMinor), currency);
  const direction = differenceMinor > 0 ? 'more' : 'less';
  return `${saleCount} · ${t(`cashier.reports.${direction}ThanYesterday`, { amount })}`;
}

/** The amount received today, or on the day selected in the chart. */
export function DailyTotalsPanel({ currency }: { currency: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dayTotals = useDailyTotals();
  // Null follows the current day past midnight.
  const [pastDay, setPastDay] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setPastDay(null), []));

  const [yesterday, today] = dayTotals.slice(-2);
  if (!yesterday || !today) return null;
  const selected = dayTotals.find(({ businessDay }) => businessDay === pastDay) ?? today;
  const isToday = selected === today;
  const day = formatBusinessDay(selected.businessDay, language, 'weekdayDayMonth');

  const selectedIndex = dayTotals.indexOf(selected);
  const title = isToday
    ? t('cashier.reports.amountReceivedToday')
    : t('cashier.reports.amountReceivedOn', { day });

  function selectDay(index: number) {
    const dayTotal = dayTotals[index];
    if (dayTotal) setPastDay(dayTotal === today ? null : dayTotal.businessDay);
  }

  return (
    <Panel background="textPrimary" style={styles.panel}>
      <View accessible aria-live="polite">
        <View style={styles.title}>
          <Text variant="small" color="textOnDark">
            {title}
          </Text>
        </View>
        <Amount
          amountMinor={selected.amountReceivedMinor}
          currency={currency}
          variant="figureLarge"
          color="textOnFill"
        />
        <Text variant="small" color="textOnDark">
          {isToday ? describeToday(t, today, yesterday, currency) : describeDay(t, selected)}
        </Text>
      </View>
      <DayStepper
        selectedIndex={selectedIndex}
        dayCount={dayTotals.length}
        onSelect={selectDay}
        style={styles.stepper}
      />
      <DailyChart
        dayTotals={dayTotals}
        currency={currency}
        selectedIndex={selectedIndex}
        onSelect={selectDay}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xs },
  // The title shares its line with the stepper's two buttons, and has room for two lines of text.
  title: {
    minHeight: sizes.touchTarget - spacing.sm,
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginRight: 2 * sizes.touchTarget - spacing.lg,
  },
  stepper: { position: 'absolute', top: spacing.xs, right: 0 },
});
