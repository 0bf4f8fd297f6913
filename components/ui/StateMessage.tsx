import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Awning } from './Awning';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateMessageProps extends PropsWithChildren {
  /** Fixed text only, since it is set in the serif face. */
  title: string;
  message?: string;
  /** Shown on the stall's counter. */
  icon?: IconName;
}

/** An empty, error or denied state: a market stall, what happened, and the actions as children. */
export function StateMessage({ title, message, icon, children }: StateMessageProps) {
  return (
    <View style={styles.container}>
      <View style={styles.stall}>
        <Awning stripeCount={5} height={34} />
        <View style={styles.counter}>{icon && <Icon name={icon} size={28} />}</View>
      </View>
      <Text variant="heading" align="center" role="heading">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** A StateMessage that is not inside a list. It scrolls when large text overflows the screen. */
export function ScrollingStateMessage(props: StateMessageProps) {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <StateMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  stall: { width: 120, marginBottom: spacing.md },
  counter: {
    height: 56,
    marginHorizontal: 11,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.textPrimary,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderBottomWidth: 14,
  },
  actions: { minWidth: 184, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.lg },
});
