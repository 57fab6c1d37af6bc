import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';

interface Props {
  /** Undefined for all. */
  value: string | undefined;
  onChange: (gymId: string | undefined) => void;
}

/** One of the gyms that I run, or all of them. It is left out for someone with one gym. */
export function GymScope({ value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { adminGyms } = useDirectory();
  if (adminGyms.length < 2) return null;

  return (
    <SelectField<string | null>
      label={t('gyms.gym')}
      icon="gym"
      hue="teal"
      options={[
        { value: null, label: t('terms.allGyms') },
        ...adminGyms.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value ?? null}
      onChange={(id) => onChange(id ?? undefined)}
    />
  );
}
