import type { ImportChoices, TimetablePreview } from '@inhopp/contract/timetable';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ChipRow, SectionTitle, Segments } from '@/components/common';
import { Paged } from '@/components/features/review/Paged';
import { dotted } from '@/utils/dotted';
import { hasClash, hasProblem } from '@/utils/importSteps';
import { hasWarning, withChoices, withRowChoice, type ReviewRow } from '@/utils/reviewRows';
import { PreviewRow } from './PreviewRow';
import { RowSheet } from './RowSheet';

interface Props {
  preview: TimetablePreview;
  choices: ImportChoices;
  onRevise: (change: ImportChoices) => void;
}

const views = [
  { value: 'problems', hue: 'red' },
  { value: 'clashes', hue: 'yellow' },
  { value: 'changed', hue: 'purple' },
  { value: 'warnings', hue: 'orange' },
  { value: 'new', hue: 'green' },
  { value: 'all', hue: 'blue' },
] as const;

const mostSegments = 4;

export function ReviewRows({ preview, choices, onRevise }: Props): ReactElement {
  const { t } = useTranslation();
  const { sheets, missing, totals } = preview;
  const rows = useMemo(() => withChoices(preview, choices), [preview, choices]);
  const lists = {
    problems: rows.filter(hasProblem),
    clashes: rows.filter(hasClash),
    changed: rows.filter(({ change }) => change),
    warnings: rows.filter(hasWarning),
    new:
      totals.existing + totals.changed > 0
        ? rows.filter(({ sessions, leftOut }) => sessions > 0 || leftOut)
        : [],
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
  const [wanted, setView] = useState(options[0]?.value);
  const view = (options.find(({ value }) => value === wanted) ?? options[0])?.value ?? 'all';
  const picker = { label: t('timetable.review.show'), value: view, onChange: setView };
  const [opened, setOpened] = useState<ReviewRow>();

  const placeOf = ({ sheet, line, sessionId }: ReviewRow): string =>
    sessionId
      ? ''
      : dotted(sheets.length > 1 && sheets[sheet]?.name, t('timetable.line', { line }));

  return (
    <>
      {missing.length > 0 && <SectionTitle title={t('terms.row.title')} />}
      {options.length > mostSegments ? (
        <ChipRow
          {...picker}
          wrap
          options={options.map(({ value, label, count }) => ({
            value,
            label: `${label} ${count}`,
          }))}
        />
      ) : (
        options.length > 1 && <Segments {...picker} options={options} />
      )}
      <Caption>{t('terms.row.hint')}</Caption>
      <Paged key={view} items={lists[view]}>
        {(row) => <PreviewRow row={row} place={placeOf(row)} onPress={() => setOpened(row)} />}
      </Paged>
      {opened && (
        <RowSheet
          row={opened}
          onClose={() => setOpened(undefined)}
          onDone={(choice) => {
            setOpened(undefined);
            if (choice !== opened.choice) onRevise(withRowChoice(choices, choice));
          }}
        />
      )}
    </>
  );
}
