import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet, SelectField } from '@/components/ui';
import { getDefaultCategory, inferCategory } from '@/domain/category';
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
  const [isOpen, setIsOpen] = useState(false);
  const category = chosenCategory ?? inferCategory(name) ?? getDefaultCategory(businessType);

  return (
    <>
      <SelectField
        label={t(chosenCategory ? 'items.form.category' : 'items.form.guessedCategory')}
        value={t(`categories.${category}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('items.form.category')}
          options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
          selectedValue={category}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
