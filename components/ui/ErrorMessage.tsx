import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function ErrorMessage({ message }: { message: string }) {
  // Neither TalkBack nor VoiceOver announces the alert role when it appears.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="errorText" />
      <Text variant="small" color="errorText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
