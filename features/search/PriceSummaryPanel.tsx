import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount, Panel, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/domain/money';
import type { PriceSummary } from '@/domain/priceSummary';
import type { SearchSort } from '@/domain/searchRequest';

/** Three longer amounts do not fit side by side on a 320 dp screen. */
const MAX_COLUMN_CHARACTER_COUNT = 9;
const MAX_COLUMN_TEXT_SCALE = 1.1;

interface PriceSummaryPanelProps {
  summary: PriceSummary;
  currency: string;
  /** Which results the summary covers: all of them, or the first ones in this order. */
  coverage: SearchSort | 'all';
  /** True when some results, such as accessories, are not the product that was searched for. */
  hasOmittedResults: boolean;
}

export function PriceSummaryPanel({
  summary,
  currency,
  coverage,
  hasOmittedResults,
}: PriceSummaryPanelProps) {
  const { t } = useTranslation();
  const isStacked =
    formatAmount(summary.highestPriceMinor, currency).length > MAX_COLUMN_CHARACTER_COUNT;
  const maxTextScale = isStacked ? undefined : MAX_COLUMN_TEXT_SCALE;
  const figures = [
    { name: 'lowest', amountMinor: summary.lowestPriceMinor, alignItems: 'flex-start' },
    { name: 'typical', amountMinor: summary.medianPriceMinor, alignItems: 'center' },
    { name: 'highest', amountMinor: summary.highestPriceMinor, alignItems: 'flex-end' },
  ] as const;

  return (
    <Panel style={styles.panel}>
      <View style={isStacked ? styles.rows : styles.columns}>
        {figures.map(({ name, amountMinor, alignItems }) => (
          <View
            key={name}
            accessible
            accessibilityLabel={`${t(`search.summary.${name}`)}, ${formatAmount(amountMinor, currency)}`}
            style={isStacked ? styles.row : [styles.column, { alignItems }]}
          >
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxTextScale}>
              {t(`search.summary.${name}`)}
            </Text>
            <Amount
              amountMinor={amountMinor}
              currency={currency}
              variant="bodyBold"
              maxFontSizeMultiplier={maxTextScale}
              color={name === 'lowest' ? 'successText' : 'textPrimary'}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t(`search.summary.coverage.${coverage}`, {
          itemCount: summary.itemCount,
          stores: t('search.summary.storeCount', { count: summary.storeCount }),
        })}
        {hasOmittedResults && `\n${t('search.summary.omittedResults')}`}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    padding: spacing.md,
  },
  columns: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  column: { flexShrink: 1 },
  rows: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
