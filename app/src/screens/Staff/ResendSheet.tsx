import type { User } from '@inhopp/contract/directory';
import { type PasswordDelivery, inviteSchema } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common';
import { EmailField } from '@/components/features/account/EmailField';
import { useForm } from '@/hooks/forms/useForm';
import { renewPassword } from '@/store/coaches';
import { FormSheet } from './FormSheet';

interface Props {
  coach: User;
  onSent: (handover: PasswordDelivery) => void;
  onClose: () => void;
}

const addressSchema = inviteSchema.pick({ email: true });

/** Sends an invite again, to a corrected address if the first was mistyped. */
export function ResendSheet({ coach, onSent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: addressSchema,
    initial: { email: coach.email },
    fieldOf: { email_taken: 'email', invite_used: 'email' },
    onSubmit: async ({ email }) => onSent(await renewPassword(coach.id, email)),
  });

  return (
    <FormSheet
      icon="mail"
      hue="blue"
      title={t('coaches.resend.action')}
      form={form}
      submitLabel={t('coaches.resend.confirm')}
      onClose={onClose}
    >
      <Text>{t('coaches.resend.text', { name: coach.name })}</Text>
      <EmailField
        {...form.field('email')}
        hint={t('coaches.resend.correct')}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
