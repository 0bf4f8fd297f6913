import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { getCurrency } from '@/domain/currency';
import { formatAmount, formatAmountInput, parseAmount } from '@/domain/money';

import { Text, TextField, type TextFieldProps } from './ui';

const MAX_LARGE_CHARACTER_COUNT = 11;

interface AmountFieldProps extends TextFieldProps {
  value: string;
  currency: string;
}

/** A field for text that the caller passes to `parseAmount`. It shows the amount as understood. */
export function AmountField({ currency, variant = 'title', hint, ...props }: AmountFieldProps) {
  const parsed = parseAmount(props.value, currency);
  const differsFromFormatted =
    'value' in parsed &&
    formatAmountInput(parsed.value, currency) !== props.value.replaceAll(' ', '\u00A0');

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      variant={props.value.length > MAX_LARGE_CHARACTER_COUNT ? 'price' : variant}
      hint={differsFromFormatted ? `= ${formatAmount(parsed.value, currency)}` : hint}
      trailing={
        <Text color="textSecondary" style={styles.currency}>
          {getCurrency(currency).label}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  currency: { alignSelf: 'flex-end', paddingRight: spacing.md, paddingBottom: spacing.md },
});
