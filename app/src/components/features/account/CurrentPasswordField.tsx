import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common';

export function CurrentPasswordField(
  field: Partial<ComponentProps<typeof TextField>>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      password
      label={t('signIn.password')}
      autoComplete="current-password"
      returnKeyType="go"
      {...field}
    />
  );
}
