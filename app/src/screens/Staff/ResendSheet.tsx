import type { User } from '@inhopp/contract/directory';
import { managesAccount } from '@inhopp/contract/rights';
import { type PasswordDelivery, inviteSchema } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/common';
import { FormSheet } from '@/components/features/frame/FormSheet';
import { EmailField } from '@/components/features/account/EmailField';
import { useForm } from '@/hooks/forms/useForm';
import { renewPassword } from '@/store/coaches';
import { useMe } from '@/store/signIn';
import { changedFields } from '@/utils/changedFields';

interface Props {
  coach: User;
  onSent: (handover: PasswordDelivery) => void;
  onClose: () => void;
}

const addressSchema = inviteSchema.pick({ email: true });

/** Sends an invite again, to a corrected address if the first was mistyped. */
export function ResendSheet({ coach, onSent, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const mayCorrect = managesAccount(useMe(), coach);
  const form = useForm({
    schema: addressSchema,
    initial: { email: coach.email },
    fieldOf: { email_taken: 'email' },
    async onSubmit(address) {
      const correction = changedFields<{ email: string }>(coach, address);
      onSent(await renewPassword(coach.id, { resend: true, ...correction }));
    },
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
      {mayCorrect ? (
        <EmailField
          {...form.field('email')}
          hint={t('coaches.resend.correct')}
          autoComplete="off"
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
      ) : (
        <Notice text={t('coaches.resend.shared', { email: coach.email })} />
      )}
    </FormSheet>
  );
}
