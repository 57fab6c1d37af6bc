import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '@/components/common';
import { EmailField } from '@/components/features/account/EmailField';
import { NewPasswordField } from '@/components/features/account/NewPasswordField';
import { TimeZoneField } from '@/components/features/staff/TimeZoneField';
import type { Form } from '@/hooks/forms/useForm';

interface Props<Name extends string> {
  form: Form<Record<Name, string>>;
}

export function GymFields({ form }: Props<'gymName' | 'chainName' | 'timezone'>): ReactElement {
  const { t } = useTranslation();
  const chainField = useRef<TextInput>(null);

  return (
    <>
      <TextField
        {...form.field('gymName')}
        label={t('setup.gymName')}
        autoCapitalize="words"
        next={chainField}
      />
      <TextField
        {...form.field('chainName')}
        ref={chainField}
        label={t('common.optional', { label: t('setup.chainName') })}
        hint={t('setup.chainHint')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TimeZoneField {...form.choice('timezone')} hint={t('setup.timezoneHint')} />
    </>
  );
}

export function AdminFields({ form }: Props<'name' | 'email' | 'password'>): ReactElement {
  const { t } = useTranslation();
  const emailField = useRef<TextInput>(null);
  const passwordField = useRef<TextInput>(null);

  return (
    <>
      <TextField
        {...form.field('name')}
        label={t('setup.yourName')}
        autoCapitalize="words"
        autoComplete="name"
        next={emailField}
      />
      <EmailField {...form.field('email')} ref={emailField} next={passwordField} />
      <NewPasswordField
        {...form.field('password')}
        ref={passwordField}
        label={t('signIn.password')}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
