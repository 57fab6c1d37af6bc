import { type PasswordReset, passwordResetSchema } from '@inhopp/contract/auth';
import { limits } from '@inhopp/contract/limits';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, Notice, Text } from '@/components/common';
import { CodeField, TwoStepCodeField } from '@/components/features/account/CodeField';
import { NewPasswordField } from '@/components/features/account/NewPasswordField';
import { useAction } from '@/hooks/forms/useAction';
import { useForm } from '@/hooks/forms/useForm';
import { t as translate } from '@/i18n';
import { toast } from '@/store/feedback';
import { mailResetCode, resetPassword } from '@/store/signInCodes';

export function NewPasswordStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const passwordField = useRef<TextInput>(null);
  const form = useForm<PasswordReset, PasswordReset>({
    schema: passwordResetSchema,
    initial: { email, code: '', newPassword: '' },
    fieldOf: {
      wrong_reset_code: 'code',
      password_too_common: 'newPassword',
      wrong_code: 'twoStepCode',
    },
    worksOffline: true,
    async onSubmit(reset): Promise<void> {
      if ((await resetPassword(reset)) === 'codeRequired') form.set({ twoStepCode: '' });
      // By now the app speaks the account's language, which this screen's `t` may not.
      else toast.success(translate('account.password.changed'));
    },
  });
  const resend = useAction(
    async () => {
      await mailResetCode(email);
      form.set({ code: '' });
      toast.success(t('signIn.code.newOneSent'));
    },
    { worksOffline: true },
  );

  return (
    <>
      <Text tone="muted">{t('signIn.reset.sent', { email, minutes: limits.codeMinutes })}</Text>
      <CodeField
        {...form.field('code')}
        letters
        label={t('signIn.reset.code')}
        autoCapitalize="characters"
        next={passwordField}
      />
      <NewPasswordField
        {...form.field('newPassword')}
        ref={passwordField}
        onSubmitEditing={form.submit}
      />
      {form.values.twoStepCode !== undefined && (
        <>
          <Notice icon="shield" text={t('signIn.reset.twoStepToo')} />
          <TwoStepCodeField
            {...form.field('twoStepCode')}
            prompt={t('signIn.code.text')}
            onSubmitEditing={form.submit}
          />
        </>
      )}
      <Notice kind="error" text={form.error} />
      <Button label={t('signIn.reset.submit')} busy={form.busy} onPress={form.submit} />
      <Button
        variant="secondary"
        icon="mail"
        label={t('signIn.code.sendNew')}
        busy={resend.busy}
        onPress={resend.run}
      />
    </>
  );
}
