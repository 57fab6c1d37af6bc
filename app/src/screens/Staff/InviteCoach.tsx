import { limits } from '@inhopp/contract/limits';
import {
  inviteSchema,
  type Invite,
  type Membership,
  type PasswordDelivery,
} from '@inhopp/contract/staff';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Card, ListCard, ListRow, TextField } from '@/components/common';
import { EmailField } from '@/components/features/account/EmailField';
import { Page } from '@/components/features/frame';
import { Submit } from '@/components/features/frame/Submit';
import { useForm } from '@/hooks/forms/useForm';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { inviteCoach } from '@/store/coaches';
import { useMe } from '@/store/signIn';
import { AccessFields } from './AccessFields';
import { HandoverSheet } from './HandoverSheet';
import { InviteLanguage } from './InviteLanguage';

export function InviteCoach(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adminGymIds, language } = useMe();
  const nameField = useRef<TextInput>(null);
  const emailField = useRef<TextInput>(null);
  const [handover, setHandover] = useState<PasswordDelivery>();
  const initial: Omit<Invite, 'role'> & Membership = {
    name: '',
    email: '',
    language,
    gymIds: adminGymIds.length === 1 ? adminGymIds : [],
    adminGymIds: [],
    conceptIds: [],
  };
  const form = useForm({
    schema: inviteSchema,
    initial,
    fieldOf: { email_taken: 'email' },
    onSubmit: async (invite, key) => setHandover(await inviteCoach(invite, key)),
  });
  const leave = useLeaveGuard(form.dirty);

  useEffect(() => {
    if (!handover) nameField.current?.focus();
  }, [handover]);

  function inviteAnother(): void {
    form.reset({ ...initial, gymIds: form.values.gymIds, language: form.values.language });
    setHandover(undefined);
  }

  return (
    <Page
      title={t('coaches.invite')}
      footer={<Submit form={form} label={t('coaches.sendInvite')} />}
    >
      <ListCard>
        <ListRow
          bold
          icon="team"
          hue="teal"
          title={t('titles.InviteMany')}
          detail={t('invites.fromList')}
          onPress={() => navigation.dispatch(StackActions.replace('InviteMany'))}
        />
      </ListCard>
      <Card>
        <TextField
          {...form.field('name')}
          ref={nameField}
          label={t('gyms.name')}
          limit={limits.name}
          autoCapitalize="words"
          autoComplete="off"
          next={emailField}
        />
        <EmailField
          {...form.field('email')}
          ref={emailField}
          autoComplete="off"
          returnKeyType="done"
        />
        <InviteLanguage
          value={form.values.language ?? language}
          onChange={(chosen) => form.set({ language: chosen })}
        />
      </Card>
      <AccessFields form={form} />
      {handover && (
        <HandoverSheet handover={handover} onClose={leave} onInviteAnother={inviteAnother} />
      )}
    </Page>
  );
}
