import { limits } from '@inhopp/contract/limits';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '@/components/common';
import { TimeZoneField } from '@/components/features/staff/TimeZoneField';
import type { Form } from '@/hooks/useForm';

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
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => chainField.current?.focus()}
      />
      <TextField
        {...form.field('chainName')}
        ref={chainField}
        label={t('common.optional', { label: t('setup.chainName') })}
        hint={t('setup.chainHint')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TimeZoneField
        value={form.values.timezone}
        error={form.errors.timezone}
        hint={t('setup.timezoneHint')}
        onChange={(timezone) => form.set({ timezone })}
      />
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
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailField.current?.focus()}
      />
      <TextField
        {...form.field('email')}
        ref={emailField}
        label={t('signIn.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <TextField
        {...form.field('password')}
        ref={passwordField}
        password
        label={t('signIn.password')}
        hint={t('setup.passwordHint', { length: limits.passwordMin })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
