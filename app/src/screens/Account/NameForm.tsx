import { profileSchema } from '@inhopp/contract/account';
import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, TextField } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { useForm } from '@/hooks/forms/useForm';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { changeProfile } from '@/store/account';
import { toast } from '@/store/feedback';

export function NameForm({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: profileSchema,
    initial: { name },
    async onSubmit(profile) {
      await changeProfile(profile);
      toast.success(t('account.nameSaved'));
    },
  });
  useLeaveGuard(form.dirty);

  return (
    <Stack gap="sm">
      <TextField
        {...form.field('name')}
        label={t('account.name')}
        error={form.errors.name ?? form.error}
        limit={limits.name}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => form.dirty && form.submit()}
      />
      {form.dirty && (
        <OnlineButton
          compact
          label={t('account.saveName')}
          busy={form.busy}
          onPress={form.submit}
        />
      )}
    </Stack>
  );
}
