import type { ImportChoices } from '@inhopp/contract/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard, Notice, ToggleRow } from '@/components/common';
import { hasProblem, type StepProps } from '@/utils/importSteps';
import { ChangeChoice } from './ChangeChoice';
import { FileReading } from './FileReading';
import { ImportSummary } from './ImportSummary';
import { MissingClasses } from './MissingClasses';
import { ReviewRows } from './ReviewRows';

interface Props extends StepProps {
  onRevise: (change: ImportChoices) => void;
  /** A copy has no file. */
  onPickFile?: () => void;
}

export function ReviewStep({
  preview,
  choices,
  onChoose,
  onRevise,
  onPickFile,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { rows, missing, totals } = preview;
  const faulty = rows.filter(hasProblem).length;
  const changes = rows.flatMap(({ change }) => change ?? []);

  return (
    <>
      <ImportSummary totals={totals} />
      {faulty > 0 && (
        <Notice
          kind="warning"
          title={t('timetable.review.faulty', { count: faulty })}
          action={onPickFile && { label: t('timetable.review.corrected'), onPress: onPickFile }}
        />
      )}
      {changes.length > 0 && (
        <Card>
          <ChangeChoice
            title={t('terms.decisions.title', { count: changes.length })}
            canAdd={changes.some(({ moved }) => moved)}
            value={choices.changed}
            onChange={(changed) => onRevise({ changed })}
          />
        </Card>
      )}
      {totals.span && faulty + totals.clashes > 0 && (
        <ListCard>
          {faulty > 0 && (
            <ToggleRow
              title={t('timetable.review.skipProblems')}
              detail={onPickFile && t('timetable.review.skipHint')}
              value={!!choices.skipProblems}
              onChange={(skipProblems) => onChoose({ skipProblems })}
            />
          )}
          {totals.clashes > 0 && (
            <ToggleRow
              title={t('timetable.review.unstaffClashes')}
              detail={t('timetable.review.clashing', { count: totals.clashes })}
              value={!!choices.leaveClashesUnstaffed}
              onChange={(leaveClashesUnstaffed) => onChoose({ leaveClashesUnstaffed })}
            />
          )}
        </ListCard>
      )}
      <MissingClasses
        missing={missing}
        value={choices.remove ?? []}
        onChange={(remove) => onRevise({ remove })}
      />
      <FileReading preview={preview} choices={choices} onChoose={onChoose} onRevise={onRevise} />
      <ReviewRows preview={preview} choices={choices} onRevise={onRevise} />
    </>
  );
}
