import { limits } from '@inhopp/contract/limits';
import type { RowChoice } from '@inhopp/contract/timetableReview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, SelectField, Sheet, TimeField, ToggleRow } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { confirmDiscard } from '@/hooks/forms/useLeaveGuard';
import { coaches } from '@/store/coaches';
import { useResource } from '@/store/loader';
import { hasProblem } from '@/utils/importSteps';
import { sortedByName } from '@/utils/lists';
import type { ReviewRow } from '@/utils/reviewRows';
import { lengthOf, startingAt } from '@/utils/sessionDraft';
import { ChangeChoice } from './ChangeChoice';
import { useRowWords } from './useRowWords';

interface Props {
  row: ReviewRow;
  onDone: (choice: RowChoice) => void;
  onClose: () => void;
}

/** Leaves a row out, or gives it another time or coach. */
export function RowSheet({ row, onDone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = useDirectory().concept(row.conceptId);
  const { name, when } = useRowWords(row);
  const staff = sortedByName(useResource(coaches).data ?? []);
  const [choice, setChoice] = useState(row.choice);
  const set = (change: Partial<RowChoice>): void => setChoice({ ...choice, ...change });

  const held = row.keeps?.aspects.includes('coach') ? row.keeps.values : row;
  const { leftOut = !!row.leftOut, coachId = held.coachId } = choice;
  const { startTime = row.startTime ?? '', endTime = row.endTime ?? '' } = choice;
  const hours = { startTime, endTime, endsNextDay: endTime <= startTime };
  const endsEarly = hours.endsNextDay && lengthOf(hours) > limits.overnightMinutes;
  // A file's problems are corrected in the file.
  const editable = !leftOut && (!!row.sessionId || !hasProblem(row));

  function moveTo(time: string): void {
    const { endTime: end = endTime } = startingAt(time, hours);
    set({ startTime: time, endTime: end });
  }

  const candidates = staff
    .filter(({ active, gymIds }) => active && gymIds.some((id) => id === row.gymId))
    .map(
      ({ id, name: label, email }) =>
        ({ value: id, label, detail: email, icon: 'user', hue: 'green' }) as const,
    );

  return (
    <Sheet
      icon={icon}
      hue={color}
      title={name || t('timetable.line', { line: row.line })}
      subtitle={when}
      onClose={async () => (choice === row.choice || (await confirmDiscard())) && onClose()}
      footer={
        <Button
          label={t('common.done')}
          disabled={editable && (!startTime || !endTime || endsEarly)}
          onPress={() => onDone(leftOut ? { ...row.choice, leftOut } : choice)}
        />
      }
    >
      <ToggleRow
        title={t('terms.row.include')}
        value={!leftOut}
        onChange={(included) => set({ leftOut: !included })}
      />
      {editable && (
        <>
          <Row align="start">
            <TimeField grow label={t('sessionForm.start')} value={startTime} onChange={moveTo} />
            <TimeField
              grow
              hue="orange"
              label={t('sessionForm.end')}
              value={endTime}
              error={endsEarly ? t('timetable.problems.end_before_start') : undefined}
              onChange={(time) => set({ endTime: time })}
            />
          </Row>
          <SelectField<string | null>
            label={t('timetable.roles.coach')}
            options={[
              { value: null, label: t('terms.row.noCoach'), icon: 'user-remove', hue: 'red' },
              ...candidates,
            ]}
            value={coachId}
            onChange={(id) => set({ coachId: id })}
          />
          {row.change && (
            <ChangeChoice
              title={t('terms.row.differs')}
              canAdd={row.change.moved}
              value={choice.changed ?? row.change.decision}
              onChange={(changed) => set({ changed })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
