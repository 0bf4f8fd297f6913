import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/money';

interface QuantityStepperProps {
  name: string;
  quantity: number;
  onChange: (delta: 1 | -1) => void;
}

export function QuantityStepper({ name, quantity, onChange }: QuantityStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <View style={styles.pill} />
      <IconButton
        icon="remove"
        variant="plain"
        color="textOnFill"
        accessibilityLabel={t('cashier.sale.decrease', { name })}
        onPress={() => onChange(-1)}
      />
      <Text aria-live="polite" variant="bodyBold" color="textOnFill" style={styles.quantity}>
        {formatCount(quantity)}
      </Text>
      <IconButton
        icon="add"
        variant="plain"
        color="textOnFill"
        accessibilityLabel={t('cashier.sale.increase', { name })}
        onPress={() => onChange(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // The pill is drawn smaller than the two touch targets that it holds.
  pill: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.textPrimary,
  },
  quantity: { marginHorizontal: -spacing.xs, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
