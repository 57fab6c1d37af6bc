import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common';

/** The email that one signs in with. */
export function EmailField(field: Partial<ComponentProps<typeof TextField>>): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('signIn.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
