import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text variant="subheading" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
