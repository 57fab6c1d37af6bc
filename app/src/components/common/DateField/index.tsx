import type { ReactElement } from 'react';
import { useDateWords } from '@/hooks/time/useDateWords';
import { deviceDay, noonOf } from '@/utils/days';
import { SystemPicker } from '../SystemPicker';
import { openingDay, type DateFieldProps } from './days';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const words = useDateWords();

  return (
    <SystemPicker
      icon="calendar"
      hue="blue"
      {...field}
      mode="date"
      text={value && words.fullDay(value, deviceDay())}
      start={noonOf(openingDay(value, { min, max }))}
      minimumDate={min ? noonOf(min) : undefined}
      maximumDate={max ? noonOf(max) : undefined}
      onPick={(picked) => onChange(deviceDay(picked))}
    />
  );
}
