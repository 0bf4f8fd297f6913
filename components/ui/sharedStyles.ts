import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';

const dividedRow = {
  flexDirection: 'row',
  alignItems: 'center',
  borderBottomWidth: 1,
  borderBottomColor: colors.divider,
} as const;

export const sharedStyles = StyleSheet.create({
  /** A full-width row with a rule under it. It supplies its own screen gutter. */
  listRow: {
    ...dividedRow,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  /** A list row that holds a `splitRowContent`, then a separate control. */
  splitRow: { ...dividedRow, paddingRight: spacing.xs },
  splitRowContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  outlinedCard: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
});
