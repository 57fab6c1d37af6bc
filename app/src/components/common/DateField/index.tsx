import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SystemPicker } from '../SystemPicker';
import { dayOf, noonOf, openingDay, spellDay, type DateFieldProps } from './days';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SystemPicker
      icon="calendar"
      hue="blue"
      {...field}
      mode="date"
      text={spellDay(value, t('common.locale'))}
      start={openingDay(value, { min, max })}
      minimumDate={min ? noonOf(min) : undefined}
      maximumDate={max ? noonOf(max) : undefined}
      onPick={(picked) => onChange(dayOf(picked))}
    />
  );
}
