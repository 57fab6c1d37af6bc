import type { ImportChoices } from '@inhopp/contract/timetable';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Notice, Segments, ToggleRow } from '@/components/common';
import { dotted } from '@/utils/dotted';
import { hasClash, hasProblem, type StepProps } from '@/utils/importSteps';
import { FileReading } from './FileReading';
import { ImportSummary } from './ImportSummary';
import { Paged } from './Paged';
import { PreviewRow } from './PreviewRow';

interface Props extends StepProps {
  onRevise: (change: ImportChoices) => void;
  onPickFile: () => void;
}

const views = [
  { value: 'problems', hue: 'red' },
  { value: 'clashes', hue: 'yellow' },
  { value: 'warnings', hue: 'orange' },
  { value: 'all', hue: 'blue' },
] as const;

export function ReviewStep({
  preview,
  choices,
  onChoose,
  onRevise,
  onPickFile,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { rows, sheets, totals } = preview;
  const lists = {
    problems: rows.filter(hasProblem),
    clashes: rows.filter(hasClash),
    warnings: rows.filter(({ warnings }) => warnings.length > 0),
    all: rows,
  };
  const options = views
    .map(({ value, hue }) => ({
      value,
      hue,
      label: t(`timetable.review.${value}`),
      count: lists[value].length,
    }))
    .filter(({ count }) => count > 0);
  const [wanted, setView] = useState<keyof typeof lists>();
  const view = (options.find(({ value }) => value === wanted) ?? options[0])?.value ?? 'all';
  const faulty = lists.problems.length;

  const placeOf = ({ sheet, line }: { sheet: number; line: number }): string =>
    dotted(sheets.length > 1 && sheets[sheet]?.name, t('timetable.line', { line }));

  return (
    <>
      <ImportSummary totals={totals} />
      {faulty > 0 && (
        <Notice
          kind="warning"
          title={t('timetable.review.faulty', { count: faulty })}
          action={{ label: t('timetable.review.corrected'), onPress: onPickFile }}
        />
      )}
      {totals.sessions > 0 && faulty + totals.clashes > 0 && (
        <ListCard>
          {faulty > 0 && (
            <ToggleRow
              title={t('timetable.review.skipProblems')}
              detail={t('timetable.review.skipHint')}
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
      <FileReading preview={preview} choices={choices} onChoose={onChoose} onRevise={onRevise} />
      {options.length > 1 && (
        <Segments
          label={t('timetable.review.show')}
          options={options}
          value={view}
          onChange={setView}
        />
      )}
      <Paged key={view} items={lists[view]}>
        {(row) => <PreviewRow row={row} place={placeOf(row)} />}
      </Paged>
    </>
  );
}
