import { limits } from '@inhopp/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, Notice, Stack, TextField } from '@/components/common';
import { useFitWords } from '@/components/features/planning/useFitWords';
import type { SessionForm } from '@/hooks/planning/useSessionForm';
import { useResource } from '@/store/loader';
import { rooms } from '@/store/planning';
import { roomsLike } from '@/utils/sessionDraft';

export function RoomField({ form }: { form: SessionForm }): ReactElement {
  const { t } = useTranslation();
  const { values, availability } = form;
  const words = useFitWords(values);
  const suggestions = roomsLike(values.room, useResource(rooms, values.gymId || null).data ?? []);
  const inUse = availability.current?.roomInUseDates ?? [];

  return (
    <Stack gap="xs">
      <TextField
        {...form.field('room')}
        label={t('sessionForm.room')}
        icon="pin"
        hue="purple"
        limit={limits.room}
        autoComplete="off"
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipRow
          label={t('sessionForm.suggestions')}
          options={suggestions.map((room) => ({ value: room, label: room }))}
          value={values.room}
          onChange={(room) => form.set({ room })}
        />
      )}
      {inUse.length > 0 && (
        <Notice kind="warning" text={t('sessionForm.roomInUse', { dates: words.dates(inUse) })} />
      )}
    </Stack>
  );
}
