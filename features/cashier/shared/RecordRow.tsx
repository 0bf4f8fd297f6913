import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount, Badge, sharedStyles, Text, Touchable } from '@/components/ui';
import type { ColorName, Tone } from '@/constants/theme';
import { formatAmount } from '@/domain/money';

import { SplitLine } from './SplitLine';

interface RecordRowProps {
  title: string;
  subtitle: string;
  amountMinor: number;
  currency: string;
  onPress: () => void;
  leading?: ReactNode;
  amountColor?: ColorName;
  isCancelled?: boolean;
  /** Shown under the amount: as a badge when it has a tone, else as plain text. */
  note?: { label: string; tone?: Tone };
}

/** A debt, a sale or a payment in a list: its title and amount, then its subtitle and note. */
export function RecordRow(props: RecordRowProps) {
  const { title, subtitle, amountMinor, currency, isCancelled, note } = props;
  const accessibilityLabelParts = [
    title,
    formatAmount(amountMinor, currency),
    subtitle,
    note?.label,
  ];

  const amount = (
    <Amount
      amountMinor={amountMinor}
      currency={currency}
      variant="bodyBold"
      color={isCancelled ? 'textSecondary' : props.amountColor}
      isStruckThrough={isCancelled}
    />
  );
  const details = (
    <Text variant="caption" color="textSecondary">
      {subtitle}
    </Text>
  );

  return (
    <Touchable
      accessibilityLabel={accessibilityLabelParts.filter(Boolean).join(', ')}
      onPress={props.onPress}
      style={sharedStyles.listRow}
    >
      {props.leading}
      <View style={styles.body}>
        <SplitLine trailing={amount} style={styles.line}>
          <Text numberOfLines={2}>{title}</Text>
        </SplitLine>
        {note ? <SplitLine trailing={<RowNote {...note} />}>{details}</SplitLine> : details}
      </View>
    </Touchable>
  );
}

function RowNote({ label, tone }: NonNullable<RecordRowProps['note']>) {
  if (tone) return <Badge label={label} tone={tone} />;
  return (
    <Text variant="captionMedium" color="textSecondary" align="right">
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, gap: 2 }, line: { alignItems: 'flex-start' } });
