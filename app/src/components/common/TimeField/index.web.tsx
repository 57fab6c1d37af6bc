import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTypedValue } from '../Field/useTypedValue';
import { TextField } from '../TextField';
import { readTime, type TimeFieldProps } from './times';

/** Typed, since a browser's time input shows AM and PM if the browser's language does. */
export function TimeField({ value, onChange, disabled, ...field }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { input, unreadable } = useTypedValue(value, onChange, readTime);

  return (
    <TextField
      icon="clock"
      hue="green"
      placeholder={t('common.timePattern')}
      {...field}
      {...input}
      error={unreadable ? t('common.badTime') : field.error}
      editable={!disabled}
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}
