import { emailChangeSchema } from '@inhopp/contract/account';
import { limits } from '@inhopp/contract/limits';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Sheet, Text, TextLink } from '@/components/common';
import { CodeField } from '@/components/features/account/CodeField';
import { CurrentPasswordField } from '@/components/features/account/CurrentPasswordField';
import { EmailField } from '@/components/features/account/EmailField';
import { OnlineButton } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { useCodeForm } from '@/hooks/account/useCodeForm';
import { useForm } from '@/hooks/forms/useForm';
import { confirmDiscard } from '@/hooks/forms/useLeaveGuard';
import { changeEmail, confirmEmail } from '@/store/account';
import { toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';

/** Asks for the address and the password, and then for the code if the server mailed one. */
export function ChangeEmailSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const passwordField = useRef<TextInput>(null);
  const [mailedTo, setMailedTo] = useState<string>();

  function finish(email?: string): void {
    toast.success(t('account.email.changed', { email }));
    onClose();
  }

  const form = useForm({
    schema: emailChangeSchema,
    initial: { email: '', password: '' },
    fieldOf: { wrong_password: 'password', email_taken: 'email', email_unchanged: 'email' },
    async onSubmit(change) {
      if ((await changeEmail(change)) === 'changed') finish(change.email);
      else setMailedTo(change.email);
    },
  });
  const code = useCodeForm(async (typed) => {
    await confirmEmail(typed);
    finish(mailedTo);
  });

  function startOver(): void {
    code.field.onChangeText('');
    setMailedTo(undefined);
  }

  async function close(): Promise<void> {
    if (!form.values.email || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      icon="mail"
      hue="blue"
      title={t('account.email.action')}
      subtitle={t('account.email.current', { email: me.email })}
      onClose={close}
      footer={
        mailedTo ? (
          <OnlineButton label={t('account.email.confirm')} busy={code.busy} onPress={code.submit} />
        ) : (
          <Submit form={form} label={t('account.email.submit')} />
        )
      }
    >
      {mailedTo ? (
        <>
          <Text>{t('account.email.sent', { email: mailedTo, minutes: limits.codeMinutes })}</Text>
          <CodeField {...code.field} autoFocus />
          <TextLink label={t('account.email.startOver')} onPress={startOver} />
        </>
      ) : (
        <>
          <EmailField
            {...form.field('email')}
            label={t('account.email.new')}
            autoComplete="email"
            autoFocus
            next={passwordField}
          />
          <CurrentPasswordField
            {...form.field('password')}
            ref={passwordField}
            onSubmitEditing={form.submit}
          />
        </>
      )}
    </Sheet>
  );
}
