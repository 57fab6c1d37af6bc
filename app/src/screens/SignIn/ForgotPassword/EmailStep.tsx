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

  return (
    <>
      <Text tone="muted">{t('signIn.reset.text')}</Text>
      <EmailField {...form.field('email')} returnKeyType="send" onSubmitEditing={form.submit} />
      <Notice kind="error" text={form.error} />
      <Button label={t('signIn.code.mailMe')} busy={form.busy} onPress={form.submit} />
      {form.failure?.code === 'too_many_requests' && (
        <Button
          variant="secondary"
          label={t('signIn.reset.haveCode')}
          onPress={() => onSent(form.values.email)}
        />
      )}
    </>
  );
}
