import { addDays, daysBetween } from '@inhopp/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, ChipRow, ChoiceRow, DateField, Stack, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { weekOf } from '@/utils/days';
import type { StepProps } from '@/utils/importSteps';

const defaultWeeks = [4, 8, 12, 16, 20, 26];

function TermCard({ choices, onChoose }: StepProps): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const nextMonday = addDays(weekOf(useToday()).to, 1);
  const { from, to } = choices.term ?? { from: nextMonday, to: '' };

  function runFor(weeks: number): void {
    const first = from || nextMonday;
    onChoose({ term: { from: first, to: addDays(first, weeks * 7 - 1) } });
  }

  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" heading={3}>
          {t('timetable.dates.term')}
        </Text>
        <Caption>{t('timetable.dates.termHint')}</Caption>
      </Stack>
      <DateField
        label={t('timetable.dates.first')}
        value={from}
        hint={from && words.week(from)}
        onChange={(day) => onChoose({ term: { from: day, to } })}
      />
      <DateField
        label={t('timetable.dates.last')}
        hue="orange"
        value={to}
        min={from || undefined}
        hint={to && words.week(to)}
        onChange={(day) => onChoose({ term: { from, to: day } })}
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

export function DatesStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { preview, choices, onChoose } = props;
  const question = t('timetable.dates.which', { example: preview.dateQuestion?.example });

  return (
    <>
      {preview.dateQuestion && (
        <Card gap="xs">
          <Text variant="heading" heading={3}>
            {question}
          </Text>
          <Stack gap="none" role="radiogroup" aria-label={question}>
            {preview.dateQuestion.readings.map(({ order, date }) => (
              <ChoiceRow
                key={order}
                title={words.fullDate(date)}
                detail={t(`timetable.dates.${order}`)}
                checked={choices.dateOrder === order}
                onPress={() => onChoose({ dateOrder: order })}
              />
            ))}
          </Stack>
        </Card>
      )}
      {preview.needsTerm && <TermCard {...props} />}
    </>
  );
}
