import { passwordChangeSchema } from '@inhopp/contract/account';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Card } from '@/components/common';
import { CurrentPasswordField } from '@/components/features/account/CurrentPasswordField';
import { Explainer } from '@/components/features/account/Explainer';
import { NewPasswordField } from '@/components/features/account/NewPasswordField';
import { Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { useForm } from '@/hooks/forms/useForm';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { changePassword } from '@/store/account';
import { toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { passwordIsTemporary } = useMe();
  const newPasswordField = useRef<TextInput>(null);
  const form = useForm({
    schema: passwordChangeSchema,
    initial: { currentPassword: '', newPassword: '' },
    fieldOf: {
      wrong_password: 'currentPassword',
      password_too_common: 'newPassword',
      password_unchanged: 'newPassword',
    },
    async onSubmit(change): Promise<void> {
      await changePassword(change);
      toast.success(t('account.password.changed'));
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);

  return (
    <Page footer={<Submit form={form} label={t('account.password.save')} />}>
      <Card gap="md" animated>
        <Explainer
          icon="key"
          hue="yellow"
          title={t(passwordIsTemporary ? 'signIn.chooseOwnPassword' : 'account.password.chooseNew')}
          text={t('account.password.signsOutOthers')}
        />
        <CurrentPasswordField
          {...form.field('currentPassword')}
          label={t('account.password.current')}
          hint={passwordIsTemporary ? t('account.password.fromGym') : undefined}
          next={newPasswordField}
        />
        <NewPasswordField
          {...form.field('newPassword')}
          ref={newPasswordField}
          onSubmitEditing={form.submit}
        />
      </Card>
    </Page>
  );
}
