import { StyleSheet } from 'react-native';

import { Panel } from '@/components/ui';
import { radius, spacing, tones, type Tone } from '@/constants/theme';

import { AmountRow } from './AmountRow';

interface AmountCalloutProps {
  label: string;
  amountMinor: number;
  currency: string;
  tone: Tone;
}

/** An amount that the seller must notice, such as the change or the balance due. */
export function AmountCallout({ tone, ...rowProps }: AmountCalloutProps) {
  const { background, text } = tones[tone];
  return (
    <Panel background={background} style={styles.panel}>
      <AmountRow {...rowProps} variant="bodyMedium" amountVariant="price" color={text} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.md, borderRadius: radius.button } });
