import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useBuyerState } from '@/hooks/useBuyer';

import { ReportSheet } from './ReportSheet';

export function ReportButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isReported = useBuyerState((records) => records.reportedItemIds.includes(itemId));
  const label = t(isReported ? 'favourites.report.reported' : 'favourites.report.action');

  return (
    <>
      <Touchable
        accessibilityLabel={label}
        disabled={isReported}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name={isReported ? 'flag' : 'flag-outline'} size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Touchable>
      {isSheetOpen && <ReportSheet itemId={itemId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
});
