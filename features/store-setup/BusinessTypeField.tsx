import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet, SelectField } from '@/components/ui';
import { BUSINESS_TYPES } from '@/domain/taxonomy';

import type { StoreFormControl } from './storeResolver';

export function BusinessTypeField({ control }: { control: StoreFormControl }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'business_type' }).field;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('seller.storeForm.businessType');

  return (
    <>
      <SelectField
        label={label}
        value={t(`businessTypes.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={BUSINESS_TYPES.map((type) => ({
            value: type,
            label: t(`businessTypes.${type}`),
          }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
