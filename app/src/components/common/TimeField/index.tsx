import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { SystemPicker } from '../SystemPicker';
import type { TimeFieldProps } from './times';

// The picker needs a date. No clock changed on this one, so it has every time of day.
const plainDay = '2024-01-10';

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  return (
    <SystemPicker
      icon="clock"
      hue="green"
      {...field}
      mode="time"
      text={value}
      start={new Date(`${plainDay}T${value || '12:00'}:00`)}
      onPick={(picked) => onChange(lightFormat(picked, 'HH:mm'))}
    />
  );
}
