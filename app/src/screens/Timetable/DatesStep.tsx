import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceRow, Stack, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import type { StepProps } from '@/utils/importSteps';
import { TermCard } from './TermCard';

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
      {preview.needsTerm && (
        <TermCard
          term={choices.term}
          hint={t('timetable.dates.termHint')}
          onChange={(term) => onChoose({ term })}
        />
      )}
    </>
  );
}
