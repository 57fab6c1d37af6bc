import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionTitle, ToggleRow } from '@/components/common';
import type { RevisingProps } from '@/utils/importSteps';
import { UnusedParts } from './UnusedParts';
import { useGuessWords } from './useGuessWords';

const looks = {
  dateOrder: { icon: 'calendar', hue: 'blue' },
  year: { icon: 'calendar', hue: 'blue' },
  repeat: { icon: 'repeat', hue: 'blue' },
  clock: { icon: 'clock', hue: 'orange' },
  minutes: { icon: 'hourglass', hue: 'orange' },
} as const;

const linesNamed = 8;

/** What the reader guessed, what it wants confirmed and what it did not use. */
export function FileReading({ onRevise, ...props }: RevisingProps): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useGuessWords();
  const { guesses, carried, rows } = props.preview;
  const { confirmTimes = false } = props.choices;
  const unusual = rows.filter(({ problems }) =>
    problems.some(({ code }) => code === 'at_night' || code === 'very_long'),
  ).length;

  const guessed = guesses.map((guess) => {
    const { about, example, value } = guess;
    const { meaning, rule } = wordsFor(guess, value);
    const texts = meaning
      ? { title: t('reading.readAs', { example, meaning }), detail: rule || t('reading.yearless') }
      : { title: rule, detail: t('reading.suchAs', { example }) };
    const length = about === 'minutes' && { title: t('reading.length', { duration: meaning }) };
    return <ListRow key={about} {...looks[about]} {...(length || texts)} />;
  });
  const borrowed = (['day', 'week'] as const).flatMap((kind) => {
    const all = carried.filter(({ what }) => what === kind).map(({ line }) => line);
    if (all.length === 0) return [];
    const lines = all.slice(0, linesNamed).join(', ') + (all.length > linesNamed ? ' …' : '');
    const detail = t('reading.lines', { count: all.length, lines });
    return (
      <ListRow
        key={kind}
        icon="arrow-down"
        hue="teal"
        title={t(`reading.carried.${kind}`)}
        detail={detail}
      />
    );
  });
  const confirms = unusual > 0 || confirmTimes;

  return (
    <>
      {(guessed.length + borrowed.length > 0 || confirms) && (
        <>
          <SectionTitle title={t('reading.title')} />
          <ListCard>
            {guessed}
            {borrowed}
            {confirms && (
              <ToggleRow
                icon="moon"
                hue="purple"
                title={t('reading.confirmTimes')}
                detail={unusual > 0 ? t('reading.unusual', { count: unusual }) : undefined}
                value={confirmTimes}
                onChange={(confirmed) => onRevise({ confirmTimes: confirmed })}
              />
            )}
          </ListCard>
        </>
      )}
      <UnusedParts {...props} />
    </>
  );
}
