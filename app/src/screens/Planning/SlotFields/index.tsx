import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DateField, Notice, Row, TimeField, ToggleRow } from '@/components/common';
import { ConceptChips } from '@/components/features/directory/ConceptChips';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDebounced } from '@/hooks/common/useDebounced';
import type { SessionForm } from '@/hooks/planning/useSessionForm';
import { useNow } from '@/hooks/time/useNow';
import { couldEndNextDay, endingAt, startingAt, startsInPast } from '@/utils/sessionDraft';
import { ClosedDaysNotice } from '../ClosedDaysNotice';
import { RoomField } from './RoomField';

/** What, when and where. */
export function SlotFields({
  form,
  children,
}: PropsWithChildren<{ form: SessionForm }>): ReactElement {
  const { t } = useTranslation();
  const { values, errors, set } = form;
  const { timezone } = useDirectory().gym(values.gymId);
  // "20:00" passes through 02:00 as it is typed.
  const endsEarly = useDebounced(couldEndNextDay(values));
  const isPast = useDebounced(startsInPast(values, useNow(), timezone));

  return (
    <Card>
      {children}
      <ConceptChips {...form.choice('conceptId')} />
      <DateField label={t('sessionForm.date')} {...form.choice('date')} error={errors.date} />
      {!values.repeatUntil && <ClosedDaysNotice checks={form.availability.current} />}
      <Row align="start">
        <TimeField
          grow
          label={t('sessionForm.start')}
          value={values.startTime}
          error={errors.startTime}
          onChange={(time) => set(startingAt(time, values))}
        />
        <TimeField
          grow
          hue="orange"
          label={t('sessionForm.end')}
          value={values.endTime}
          error={errors.endTime}
          onChange={(time) => set(endingAt(time, values))}
        />
      </Row>
      {(endsEarly || values.endsNextDay) && (
        <ToggleRow
          icon="moon"
          hue="purple"
          title={t('sessionForm.endsNextDay')}
          value={values.endsNextDay}
          onChange={(endsNextDay) => set({ endsNextDay })}
        />
      )}
      {isPast && <Notice kind="warning" text={t('sessionForm.inPast')} />}
      <RoomField form={form} />
    </Card>
  );
}
