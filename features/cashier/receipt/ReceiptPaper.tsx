import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { colors, radius, spacing, type TextVariant } from '@/constants/theme';
import { removeUrlScheme } from '@/domain/links';

import { AmountRow } from '../shared/AmountRow';
import { formatUnitPrice, type ReceiptContent, type ReceiptFigure } from './receiptContent';

const NOTCH_COUNT = 18;
const NOTCH_SIZE = 10;

const FIGURE_VARIANTS: Record<ReceiptFigure['role'], TextVariant> = {
  total: 'bodyBold',
  detail: 'small',
  balance: 'price',
};

/** The perforated lower edge: circles in the screen's background colour. */
function PerforatedEdge() {
  return (
    <View style={styles.edge}>
      {Array.from({ length: NOTCH_COUNT }, (_value, index) => (
        <View key={index} style={styles.notch} />
      ))}
    </View>
  );
}

export function ReceiptPaper({ content }: { content: ReceiptContent }) {
  const { t } = useTranslation();
  const { currency, isCancelled, lines } = content;

  return (
    <View style={styles.paper}>
      <View style={styles.heading}>
        <Text variant="price" align="center">
          {content.storeName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {content.dateTime}
        </Text>
        {content.customerName && (
          <Text variant="smallMedium" align="center">
            {content.customerName}
          </Text>
        )}
        {isCancelled && (
          <Badge label={t('cashier.statuses.cancelled')} tone="neutral" icon="ban-outline" />
        )}
      </View>
      {lines.map((line, index) => (
        <AmountRow
          key={index}
          label={line.name}
          caption={line.quantity > 1 ? formatUnitPrice(line, currency) : undefined}
          amountMinor={line.amountMinor}
          currency={currency}
          variant="small"
        />
      ))}
      <View style={styles.rule}>
        <View style={styles.dashes} />
      </View>
      {content.figures.map(({ role, label, amountMinor }) => {
        const balanceColor = amountMinor > 0 ? 'warningText' : 'successText';
        return (
          <AmountRow
            key={label}
            label={label}
            amountMinor={amountMinor}
            currency={currency}
            variant={FIGURE_VARIANTS[role]}
            color={role === 'balance' ? balanceColor : undefined}
            isStruckThrough={isCancelled}
          />
        );
      })}
      {content.storeUrl && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.link}>
          {removeUrlScheme(content.storeUrl)}
        </Text>
      )}
      <PerforatedEdge />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  heading: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  // iOS draws a dashed border only around a whole box, so the box is clipped to its top side.
  rule: { height: 1, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
  link: { marginTop: spacing.xs },
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -NOTCH_SIZE / 2,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.barBackground,
  },
});
