import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common';
import { timeZones } from '@/store/gyms';
import { useResource } from '@/store/loader';
import { deviceTimeZone, zoneName } from '@/utils/timeZones';

interface Props {
  value: string;
  onChange: (zone: string) => void;
  hint?: string;
  error?: string;
}

export function TimeZoneField({ value, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const { data } = useResource(timeZones);
  const options = useMemo(
    () =>
      [...new Set([value, deviceTimeZone(), ...(data ?? [])])]
        .map((zone) => ({ value: zone, label: zoneName(zone) }))
        .sort((a, b) => (a.label < b.label ? -1 : 1)),
    [data, value],
  );

  return (
    <SelectField
      {...field}
      label={t('gyms.timezone')}
      icon="globe"
      hue="blue"
      options={options}
      value={value}
    />
  );
}
