import { useState, type ReactElement } from 'react';
import { FieldButton, type FieldButtonLook } from './FieldButton';
import { OptionSheet, type Choices } from './OptionSheet';

export function SelectField<T extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: FieldButtonLook & Choices<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <>
      <FieldButton
        icon={chosen?.icon}
        hue={chosen?.hue}
        {...field}
        dropdown
        text={chosen?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={field.label}
        icon={field.icon}
        hue={field.hue}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
