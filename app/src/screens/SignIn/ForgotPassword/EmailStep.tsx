import { resetRequestSchema } from '@inhopp/contract/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/common';
import { EmailField } from '@/components/features/account/EmailField';
import { useForm } from '@/hooks/forms/useForm';
import { mailResetCode, useTypedEmail } from '@/store/signInCodes';

export function EmailStep({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: resetRequestSchema,
    initial: useTypedEmail(),
    worksOffline: true,
    async onSubmit({ email }) {
      await mailResetCode(email);
      onSent(email);
    },
  });

  /** For a code that was mailed before the app was last closed. */
  function enterCode(): void {
    const checked = form.check();
    if (checked) onSent(checked.email);
  }

  return (
    <>
      <Text tone="muted">{t('signIn.reset.text')}</Text>
      <EmailField {...form.field('email')} returnKeyType="send" onSubmitEditing={form.submit} />
      <Notice kind="error" text={form.error} />
      <Button label={t('signIn.code.mailMe')} busy={form.busy} onPress={form.submit} />
      <Button variant="secondary" label={t('signIn.reset.haveCode')} onPress={enterCode} />
    </>
  );
}
