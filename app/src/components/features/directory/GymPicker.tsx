import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet, Pill, SelectField } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';

interface Props {
  value: string | null | undefined;
  onChange: (gymId: string) => void;
  /** A form's field in place of a header's chip. It is left out for someone with one gym. */
  asField?: boolean;
  /** Offers only the gyms that I run. */
  admin?: boolean;
  error?: string | null;
}

/** Chooses among my gyms. */
export const GymPicker = memo(function GymPicker({
  asField,
  admin,
  error,
  ...choice
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { myGyms, adminGyms } = useDirectory();
  const [open, setOpen] = useState(false);
  const icon = useNarrowLayout() ? undefined : 'pin';
  const label = t('gyms.gym');
  const options = (admin ? adminGyms : myGyms).map(({ id, name }) => ({ value: id, label: name }));
  const chosen = options.find(({ value }) => value === choice.value)?.label;

  if (options.length < 2)
    return asField || !chosen ? null : <Pill oneLine icon={icon} label={chosen} />;
  if (asField) {
    return (
      <SelectField
        {...choice}
        label={label}
        icon="gym"
        hue="teal"
        options={options}
        error={error}
      />
    );
  }
  return (
    <>
      <Chip
        dropdown
        icon={icon}
        label={chosen ?? label}
        aria-label={`${label}: ${chosen ?? t('common.choose')}`}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        {...choice}
        visible={open}
        title={label}
        icon="gym"
        hue="teal"
        options={options}
        onClose={() => setOpen(false)}
      />
    </>
  );
});
