import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common';
import { zoneName } from '@/i18n/zoneName';
import { timeZones } from '@/store/gyms';
import { useResource } from '@/store/loader';
import { collator } from '@/utils/lists';
import { deviceTimeZone } from '@/utils/timeZones';

interface Props {
  value: string;
  onChange: (zone: string) => void;
  hint?: string;
  error?: string;
}

export function TimeZoneField({ value, ...field }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { data } = useResource(timeZones);
  const options = useMemo(
    () =>
      [...new Set([value, deviceTimeZone(), ...(data ?? [])])]
        .map((zone) => ({ value: zone, label: zoneName(zone, i18n.language) }))
        .sort((a, b) => collator.compare(a.label, b.label)),
    [data, value, i18n.language],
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
