import { StyleSheet, View } from 'react-native';

import { Amount, Badge, ListRow, Text } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { formatAmount } from '@/domain/money';

import { openReceipt } from './openReceipt';

interface EntryRowProps {
  record: { id: string; business_day: string };
  title: string;
  subtitle: string;
  amountMinor: number;
  currency: string;
  isCancelled: boolean;
  /** Shown under the amount: as a badge when it has a tone, else as plain text. */
  note: { label: string; tone?: Tone };
}

/** A sale, opening balance or payment in a list. It opens the receipt. */
export function EntryRow(props: EntryRowProps) {
  const { record, title, subtitle, amountMinor, currency, isCancelled, note } = props;
  const amountColor = amountMinor < 0 ? 'successText' : 'textPrimary';
  const spokenParts = [title, subtitle, formatAmount(amountMinor, currency), note.label];

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      hasChevron={false}
      accessibilityLabel={spokenParts.join(', ')}
      onPress={() => openReceipt(record)}
      trailing={
        <View style={styles.figures}>
          <Amount
            amountMinor={amountMinor}
            currency={currency}
            variant="bodyBold"
            color={isCancelled ? 'textSecondary' : amountColor}
            isStruckThrough={isCancelled}
          />
          {note.tone ? (
            <Badge label={note.label} tone={note.tone} />
          ) : (
            <Text variant="caption" color="textSecondary" align="right">
              {note.label}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: '50%', alignItems: 'flex-end', gap: 2, paddingVertical: spacing.xs },
});
