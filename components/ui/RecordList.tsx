import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** A recycling list with the settings that every list of the app needs. */
export function RecordList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      // By default FlashList would keep a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      {...props}
    />
  );
}
