import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Item } from '@/domain/item';
import { formatCount } from '@/domain/money';

import { countItemsByFilter, type ItemFilter } from './itemFilters';

interface FilterChipsProps {
  items: readonly Item[];
  selectedFilter: ItemFilter;
  onSelect: (filter: ItemFilter) => void;
}

/** One chip, with its count, for each filter that has items or is selected. */
export function FilterChips({ items, selectedFilter, onSelect }: FilterChipsProps) {
  const { t } = useTranslation();
  const counts = useMemo(() => countItemsByFilter(items), [items]);

  function getName(filter: ItemFilter): string {
    if (filter === 'all') return t('common.all');
    return filter === 'low_stock' ? t('items.list.lowStock') : t(`items.status.${filter}`);
  }

  return (
    <View style={styles.row}>
      <ChipRow>
        {counts.map(({ filter, itemCount }) => {
          if (itemCount === 0 && filter !== selectedFilter) return null;
          return (
            <Chip
              key={filter}
              label={`${getName(filter)} ${formatCount(itemCount)}`}
              isSelected={filter === selectedFilter}
              onPress={() => onSelect(filter)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.sm } });
