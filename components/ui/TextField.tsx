import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  colors,
  getMaxTextScale,
  sizes,
  spacing,
  typography,
  type TextVariant,
} from '@/constants/theme';

import { Field, type FieldMessages } from './Field';
import { SheetStateContext } from './Sheet';
import { Text } from './Text';

interface FocusableInput {
  focus(): void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldMessages {
  ref?: Ref<FocusableInput>;
  label: string;
  variant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  ref,
  autoFocus,
  label,
  variant = 'body',
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [input, setInput] = useState<FocusableInput | null>();
  const sheetState = use(SheetStateContext);
  const Input = sheetState ? BottomSheetTextInput : TextInput;
  const { fontFamily, fontSize } = typography[variant];

  useImperativeHandle(ref, () => ({ focus: () => input?.focus() }), [input]);

  // A sheet moves above the keyboard only once it is open, so its field takes the focus then.
  useEffect(() => {
    if (autoFocus && sheetState === 'open') input?.focus();
  }, [autoFocus, sheetState, input]);

  return (
    <Field error={error} hint={hint} isFocused={isFocused}>
      {leading}
      <View style={styles.column}>
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Input
          ref={setInput}
          autoFocus={autoFocus && !sheetState}
          accessibilityLabel={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentFill}
          maxFontSizeMultiplier={getMaxTextScale(variant)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize }, inputProps.multiline && styles.multiline]}
        />
      </View>
      {trailing}
    </Field>
  );
}

// The input extends under its label, so that the whole box is the touch target.
const LABEL_OVERLAP = 26;

const styles = StyleSheet.create({
  column: { flex: 1 },
  label: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, marginBottom: -LABEL_OVERLAP },
  input: {
    minHeight: sizes.field + spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: spacing.sm,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 108, textAlignVertical: 'top' },
});
