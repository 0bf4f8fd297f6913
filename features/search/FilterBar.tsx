import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, OptionSheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { SEARCH_SORTS, type SearchCriteria } from '@/domain/searchRequest';
import { CATEGORIES } from '@/domain/taxonomy';

import { NO_FILTERS, describePriceRange, hasFilters } from './criteria';
import { PriceRangeSheet } from './PriceRangeSheet';

type SheetName = 'sort' | 'category' | 'price';

interface FilterBarProps {
  criteria: SearchCriteria;
  currency: string;
  onChange: (changes: Partial<SearchCriteria>) => void;
}

export function FilterBar({ criteria, currency, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const priceLabel = describePriceRange(t, criteria, currency);

  function renderChip(sheetName: SheetName, label: string, isSelected: boolean) {
    return (
      <Chip
        label={label}
        isSelected={isSelected}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet(sheetName)}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <ChipRow>
        {renderChip('sort', t(`search.sorts.${criteria.sort}`), criteria.sort !== 'newest')}
        {renderChip(
          'category',
          criteria.category ? t(`categories.${criteria.category}`) : t('search.category'),
          criteria.category !== null,
        )}
        {renderChip('price', priceLabel ?? t('search.price.title'), priceLabel !== null)}
        {hasFilters(criteria) && (
          <Chip
            label={t('search.clear')}
            trailingIcon="close"
            onPress={() => onChange(NO_FILTERS)}
          />
        )}
      </ChipRow>
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('search.sortBy')}
          options={SEARCH_SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
          selectedValue={criteria.sort}
          onSelect={(sort) => onChange({ sort })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'category' && (
        <OptionSheet
          title={t('search.category')}
          options={[null, ...CATEGORIES].map((value) => ({
            value,
            label: value ? t(`categories.${value}`) : t('search.allCategories'),
          }))}
          selectedValue={criteria.category}
          onSelect={(category) => onChange({ category })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'price' && (
        <PriceRangeSheet
          range={criteria}
          currency={currency}
          onApply={onChange}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: spacing.xs } });
