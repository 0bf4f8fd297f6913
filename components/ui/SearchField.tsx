import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing, typography } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, style]}>
      <Icon name="search-outline" size={20} />
      <TextInput
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentFill}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="inputBorder"
          accessibilityLabel={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** A button in the shape of a SearchField, which opens the search screen. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.box}>
      <Icon name="search-outline" size={20} />
      <Text color="textSecondary" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  label: { flex: 1, paddingRight: spacing.md },
});
