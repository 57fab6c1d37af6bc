import { addDays, daysBetween } from '@inhopp/contract/days';
import type { DateRange } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, ChipRow, DateField, Stack, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { weekOf } from '@/utils/days';

interface Props {
  /** A day that is not chosen yet is empty. */
  term: DateRange | undefined;
  hint: string;
  onChange: (term: DateRange) => void;
}

const defaultWeeks = [4, 8, 12, 16, 20, 26];

export function TermCard({ term, hint, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const nextMonday = addDays(weekOf(useToday()).to, 1);
  const { from, to } = term ?? { from: nextMonday, to: '' };

  function runFor(weeks: number): void {
    const first = from || nextMonday;
    onChange({ from: first, to: addDays(first, weeks * 7 - 1) });
  }

  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" heading={3}>
          {t('timetable.dates.term')}
        </Text>
        <Caption>{hint}</Caption>
      </Stack>
      <DateField
        label={t('timetable.dates.first')}
        value={from}
        hint={from && words.week(from)}
        onChange={(day) => onChange({ from: day, to })}
      />
      <DateField
        label={t('timetable.dates.last')}
        hue="orange"
        value={to}
        min={from || undefined}
        hint={to && words.week(to)}
        onChange={(day) => onChange({ from, to: day })}
      />
      <ChipRow
        wrap
        label={t('timetable.dates.length')}
        options={defaultWeeks.map((value) => ({
          value,
          label: t('timetable.dates.weeks', { weeks: value }),
        }))}
        value={(daysBetween(from, to) + 1) / 7}
        onChange={runFor}
      />
    </Card>
  );
}
