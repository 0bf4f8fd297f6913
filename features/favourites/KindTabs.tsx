import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { colors, sizes } from '@/constants/theme';
import type { FavouriteKind } from '@/domain/savedFavourite';

const KINDS: FavouriteKind[] = ['item', 'store'];

interface KindTabsProps {
  selectedKind: FavouriteKind;
  onSelect: (kind: FavouriteKind) => void;
}

export function KindTabs({ selectedKind, onSelect }: KindTabsProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        const label = t(`favourites.${kind}.tab`);
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(kind)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="bodyMedium" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginBottom: -1 },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.textPrimary },
});
