import { useTranslation } from 'react-i18next';

import type { Category } from '@/domain/taxonomy';

import { Chip, ChipRow } from './ui';

interface CategoryChipsProps {
  categories: readonly Category[];
  /** Null selects "All". */
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

export function CategoryChips({ categories, selectedCategory, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {[null, ...categories].map((category) => (
        <Chip
          key={category ?? 'all'}
          label={category ? t(`categories.${category}`) : t('common.all')}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}
