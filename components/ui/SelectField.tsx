import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Field, type FieldMessages } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldMessages {
  label: string;
  /** The chosen option's label, or a prompt while nothing is chosen. */
  value: string;
  onPress: () => void;
}

/** A field that opens a sheet or a picker. */
export function SelectField({ label, value, onPress, error, hint }: SelectFieldProps) {
  return (
    <Field error={error} hint={hint}>
      <Touchable accessibilityLabel={`${label}, ${value}`} onPress={onPress} style={styles.row}>
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text>{value}</Text>
        </View>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.field + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
});
