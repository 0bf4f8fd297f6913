import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, sharedStyles, Text, Touchable, type IconName } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { PAYMENT_MODES, type PaymentMode } from '@/domain/cart';

const MODE_ICONS: Record<PaymentMode, IconName> = {
  paid: 'checkmark-circle-outline',
  partial: 'contrast-outline',
  credit: 'time-outline',
};

interface PaymentModePickerProps {
  selectedMode: PaymentMode;
  onSelect: (mode: PaymentMode) => void;
}

export function PaymentModePicker({ selectedMode, onSelect }: PaymentModePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.group}>
      {PAYMENT_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'textOnFill' : 'textPrimary';
        const label = t(`cashier.statuses.${mode}`);
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(mode)}
            style={[sharedStyles.outlinedCard, styles.option, isSelected && styles.selected]}
          >
            <Icon name={MODE_ICONS[mode]} color={color} />
            <Text variant="smallMedium" color={color} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
});
