import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice in a sheet. Selecting an option calls `onSelect`, then `onClose`. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose} isPadded={false}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
            style={styles.option}
          >
            <Text variant={isSelected ? 'bodyBold' : 'body'} style={styles.label}>
              {label}
            </Text>
            {isSelected && <Icon name="checkmark" color="accentText" />}
          </Touchable>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  label: { flex: 1 },
});
