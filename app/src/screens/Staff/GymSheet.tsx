import type { Gym } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import { gymInputSchema } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, TextField } from '@/components/common';
import { FormSheet } from '@/components/features/frame/FormSheet';
import { TimeZoneField } from '@/components/features/staff/TimeZoneField';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useForm } from '@/hooks/forms/useForm';
import { toast } from '@/store/feedback';
import { saveGym } from '@/store/gyms';
import { GymRemoval } from './Removal';

/** Edits a gym or, without one, adds one. */
export function GymSheet({ gym, onClose }: { gym?: Gym; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { homeZone } = useDirectory();
  const form = useForm({
    schema: gymInputSchema,
    initial: { name: gym?.name ?? '', timezone: gym?.timezone ?? homeZone },
    fieldOf: { name_taken: 'name', time_does_not_exist: 'timezone', overlap: 'timezone' },
    async onSubmit(input, idempotencyKey) {
      await saveGym(gym, input, idempotencyKey);
      toast.success(gym ? t('common.saved') : t('gyms.added', { name: input.name }));
      onClose();
    },
  });
  const { timezone } = form.values;

  return (
    <FormSheet
      form={form}
      icon="gym"
      hue="teal"
      title={t(gym ? 'gyms.editGym' : 'gyms.addGym')}
      subtitle={gym ? undefined : t('gyms.newGymHint')}
      submitLabel={t(gym ? 'common.save' : 'common.add')}
      onClose={onClose}
    >
      <TextField
        {...form.field('name')}
        label={t('gyms.name')}
        limit={limits.name}
        autoFocus={!gym}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TimeZoneField
        {...form.choice('timezone')}
        error={form.failure?.code === 'overlap' ? t('gyms.timezoneOverlap') : form.errors.timezone}
      />
      {gym && timezone !== gym.timezone && <Notice text={t('gyms.timezoneChange')} />}
      {gym && <GymRemoval gym={gym} onDone={onClose} />}
    </FormSheet>
  );
}
