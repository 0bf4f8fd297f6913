import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** The heading of a step. `children` is the text under it. */
export function StepIntro({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.intro}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm, paddingTop: spacing.md } });
