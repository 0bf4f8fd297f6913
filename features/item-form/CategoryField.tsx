import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionField } from '@/components/forms/OptionField';
import { resolveCategory } from '@/domain/category';
import { CATEGORIES, type BusinessType } from '@/domain/taxonomy';

import type { ItemFormControl } from './itemResolver';

interface CategoryFieldProps {
  control: ItemFormControl;
  businessType: BusinessType;
}

/** Shows the category inferred from the name until the seller chooses one. */
export function CategoryField({ control, businessType }: CategoryFieldProps) {
  const { t } = useTranslation();
  const { value: chosenCategory, onChange } = useController({ control, name: 'category' }).field;
  const name = useWatch({ control, name: 'name' });
  const category = resolveCategory({ name, category: chosenCategory }, businessType);

  return (
    <OptionField
      label={t(chosenCategory ? 'items.form.category' : 'items.form.guessedCategory')}
      sheetTitle={t('items.form.category')}
      values={CATEGORIES}
      value={category}
      getLabel={(value) => t(`categories.${value}`)}
      onChange={onChange}
    />
  );
}
