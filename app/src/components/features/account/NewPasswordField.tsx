import { limits } from '@inhopp/contract/limits';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common';

export function NewPasswordField(field: Partial<ComponentProps<typeof TextField>>): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      password
      label={t('account.password.new')}
      hint={t('account.password.advice', { limit: limits.passwordMin })}
      autoComplete="new-password"
      returnKeyType="go"
      {...field}
    />
  );
}
