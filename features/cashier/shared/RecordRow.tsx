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
  /** A full-width line between the title and the subtitle. */
  detail?: string;
  amountColor?: ColorName;
  isCancelled?: boolean;
  /** Shown under the amount: as a badge when it has a tone, else as plain text. */
  note?: { label: string; tone?: Tone };
}

/** A debt, a sale or a payment in a list: its title and amount, then its subtitle and note. */
export function RecordRow(props: RecordRowProps) {
  const { title, detail, subtitle, amountMinor, currency, isCancelled, note } = props;
  const accessibilityLabelParts = [
    title,
    formatAmount(amountMinor, currency),
    detail,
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
  const subtitleText = (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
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
          <Text numberOfLines={3}>{title}</Text>
        </SplitLine>
        {detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
        {note ? (
          <SplitLine trailing={<RowNote {...note} />}>{subtitleText}</SplitLine>
        ) : (
          subtitleText
        )}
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
