import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';

import { ErrorMessage } from './ErrorMessage';
import { Text } from './Text';

export interface FieldMessages {
  /** Says what to change. It replaces `hint`. */
  error?: string | null;
  hint?: string | null;
}

interface FieldProps extends PropsWithChildren, FieldMessages {
  isFocused?: boolean;
}

/** The border of a form field, with its error or hint underneath. */
export function Field({ error, hint, isFocused = false, children }: FieldProps) {
  const isEmphasised = isFocused || Boolean(error);
  const borderColor = error ? 'errorText' : isFocused ? 'textPrimary' : 'inputBorder';
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          isEmphasised && styles.emphasised,
          { borderColor: colors[borderColor] },
        ]}
      >
        {children}
      </View>
      {error ? <ErrorMessage message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
  emphasised: { padding: 0, borderWidth: 2 },
});
