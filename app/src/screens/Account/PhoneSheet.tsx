import { profileSchema } from '@inhopp/contract/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, TextField, ToggleRow } from '@/components/common';
import { Submit } from '@/components/features/frame/Submit';
import { useForm } from '@/hooks/forms/useForm';
import { useInitialValues } from '@/hooks/forms/useInitialValues';
import { confirmDiscard } from '@/hooks/forms/useLeaveGuard';
import { changeProfile } from '@/store/account';
import { toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';
import { changedFields } from '@/utils/changedFields';

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const stored = { phone: me.phone ?? '', sharesPhone: me.sharesPhone };
  const form = useForm({ schema: profileSchema, initial: stored, onSubmit: save });
  const initial = useInitialValues(form, stored);

  async function save(profile: { phone?: string | null }): Promise<void> {
    await changeProfile(changedFields(initial, profile));
    toast.success(t(profile.phone ? 'phone.saved' : 'phone.removed'));
    onClose();
  }

  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      icon="call"
      hue="green"
      title={t('phone.title')}
      subtitle={t('phone.why')}
      onClose={close}
      footer={<Submit form={form} label={t('common.save')} />}
    >
      <TextField
        {...form.field('phone')}
        label={t('phone.label')}
        inputMode="tel"
        autoComplete="tel"
        autoFocus={!me.phone}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <ToggleRow
        title={t('phone.share')}
        detail={t('phone.shareHint')}
        value={form.values.sharesPhone}
        onChange={(sharesPhone) => form.set({ sharesPhone })}
      />
    </Sheet>
  );
}
