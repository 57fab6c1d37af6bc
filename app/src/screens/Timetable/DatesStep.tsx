import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { answerTo, questionsOf, termInFile } from '@/utils/fileReading';
import type { StepProps } from '@/utils/importSteps';
import { GuessCard } from './GuessCard';
import { TermCard } from './TermCard';

export function DatesStep({ preview, choices, onChoose }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { fullDate } = useDateWords();
  const own = termInFile(preview);

  return (
    <>
      {questionsOf(preview).map((guess) => (
        <GuessCard
          key={guess.about}
          guess={guess}
          value={answerTo(guess, choices)}
          onChange={(value) => onChoose({ [guess.about]: value })}
        />
      ))}
      {own && (
        <Notice
          text={t('reading.ownTerm', { from: fullDate(own.from), to: fullDate(own.to) })}
          action={{ label: t('reading.useOwnTerm'), onPress: () => onChoose({ term: own }) }}
        />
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
