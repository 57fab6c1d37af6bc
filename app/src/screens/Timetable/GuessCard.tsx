import type { Guess } from '@inhopp/contract/timetableReading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, ChipRow, ChoiceRow, Stack, Text } from '@/components/common';
import { useGuessWords } from './useGuessWords';

interface Props {
  guess: Guess;
  value: Guess['value'];
  onChange: (value: Guess['value']) => void;
}

/** A question about the whole file. Where the file tells, it comes answered. */
export function GuessCard({ guess, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useGuessWords();
  const { about, example } = guess;
  const question = t(`reading.question.${about}`, { example });
  const options = guess.options.map((option) => ({
    value: option.value,
    ...wordsFor(guess, option.value),
  }));

  return (
    <Card gap="sm">
      <Stack gap="none">
        <Text variant="heading" heading={3}>
          {question}
        </Text>
        <Caption>
          {about === 'minutes' ? t('reading.noEnd', { example }) : t('reading.wholeFile')}
        </Caption>
      </Stack>
      {about === 'minutes' ? (
        <ChipRow
          wrap
          label={question}
          options={options.map((option) => ({ value: option.value, label: option.meaning }))}
          value={value}
          onChange={onChange}
        />
      ) : (
        <Stack gap="none" role="radiogroup" aria-label={question}>
          {options.map(({ meaning, rule, ...option }) => (
            <ChoiceRow
              key={option.value}
              title={meaning || rule}
              detail={meaning && rule}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}
