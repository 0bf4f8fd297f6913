import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function ErrorMessage({ message }: { message: string }) {
  // Neither TalkBack nor VoiceOver announces the alert role when it appears.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="errorText" />
      <Text variant="small" color="errorText" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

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
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
