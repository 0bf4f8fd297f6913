import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { sizes } from '@/constants/theme';

const STEPS = [
  { delta: -1, icon: 'chevron-back', labelKey: 'cashier.reports.previousDay' },
  { delta: 1, icon: 'chevron-forward', labelKey: 'cashier.reports.nextDay' },
] as const;

interface DayStepperProps {
  selectedIndex: number;
  dayCount: number;
  onSelect: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The buttons that move the chart's selection by one day. */
export function DayStepper({ selectedIndex, dayCount, onSelect, style }: DayStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.stepper, style]}>
      {STEPS.map(({ delta, icon, labelKey }) => {
        const index = selectedIndex + delta;
        const isDisabled = index < 0 || index >= dayCount;
        return (
          <Touchable
            key={delta}
            accessibilityLabel={t(labelKey)}
            disabled={isDisabled}
            onPress={() => onSelect(index)}
            style={styles.button}
          >
            <Icon name={icon} size={20} color={isDisabled ? 'mutedOnDark' : 'textOnFill'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
