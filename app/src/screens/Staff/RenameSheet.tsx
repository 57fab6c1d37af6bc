import { limits } from '@inhopp/contract/limits';
import { renamingSchema } from '@inhopp/contract/staff';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Sheet, TextField } from '@/components/common';
import { FormSheet } from '@/components/features/frame/FormSheet';
import { useForm } from '@/hooks/forms/useForm';
import { useInitialValues } from '@/hooks/forms/useInitialValues';
import { toast } from '@/store/feedback';

interface Props extends ComponentProps<typeof Sheet> {
  name: string;
  onSave: (name: string) => Promise<void>;
}

export function RenameSheet({ name, onSave, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: renamingSchema,
    initial: { name },
    async onSubmit(input): Promise<void> {
      if (input.name !== before.name) await onSave(input.name);
      toast.success(t('common.saved'));
      sheet.onClose();
    },
  });
  const before = useInitialValues(form, { name });

  return (
    <FormSheet {...sheet} form={form} submitLabel={t('common.save')}>
      <TextField
        {...form.field('name')}
        label={t('gyms.name')}
        limit={limits.name}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
