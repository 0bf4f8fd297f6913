import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { SkeletonBlock } from '../ui';

export function ListingCardSkeleton({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.card, style]}>
      <SkeletonBlock width="100%" aspectRatio={1} />
      <SkeletonBlock width="50%" height={18} />
      <SkeletonBlock width="85%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
