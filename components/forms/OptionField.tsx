import { useState } from 'react';

import { OptionSheet, SelectField } from '../ui';

interface OptionFieldProps<Value> {
  label: string;
  /** Defaults to `label`. */
  sheetTitle?: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A field whose value is chosen from a sheet. */
export function OptionField<Value extends string>({
  label,
  sheetTitle = label,
  values,
  value,
  getLabel,
  onChange,
}: OptionFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField label={label} value={getLabel(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={sheetTitle}
          options={values.map((option) => ({ value: option, label: getLabel(option) }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
