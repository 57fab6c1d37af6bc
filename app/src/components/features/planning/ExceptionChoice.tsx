import type { SeriesException } from '@inhopp/contract/planning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ToggleRow } from '@/components/common';
import { useKeyboardOpen } from '@/hooks/layout/useKeyboardOpen';
import { useDateWords } from '@/hooks/time/useDateWords';
import { spacing } from '@/theme';
import { noWrap } from '@/utils/dotted';
import { useWeekWords } from './useWeekWords';

interface Props {
  exceptions: SeriesException[] | undefined;
  /** Whether they are included. */
  value: boolean;
  onChange: (included: boolean) => void;
}

const maxNamed = 3;

/** Says which weeks keep what they have, and offers to change them too. */
export function ExceptionChoice({ exceptions = [], value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { dayAndMonth } = useDateWords();
  const wordsOf = useWeekWords();
  const typing = useKeyboardOpen();
  const count = exceptions.length;
  if (count === 0) return null;

  const named = exceptions
    .slice(0, maxNamed)
    .map((week) => {
      const own = week.differences.map((aspect) => wordsOf(week)[aspect]);
      return `${noWrap(dayAndMonth(week.date))} (${own.join(', ')})`;
    })
    .join(', ');
  const weeks = count > maxNamed ? t('coachFit.andMore', { named, more: count - maxNamed }) : named;

  return (
    <Card tint="yellow" padding="none" style={styles.card}>
      <ToggleRow
        title={t('sessionForm.includeExceptions', { count })}
        // With the keyboard open, it would cover the field on a small phone.
        detail={
          typing ? undefined : t(value ? 'sessionForm.replaced' : 'sessionForm.kept', { weeks })
        }
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
