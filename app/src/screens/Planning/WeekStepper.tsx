import { addDays } from '@inhopp/contract/days';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Caption,
  Icon,
  IconButton,
  Pill,
  Row,
  Sheet,
  Tappable,
  Text,
} from '@/components/common';
import { MonthGrid } from '@/components/common/DateField/MonthGrid';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';
import { centred, layout, radii, sizes } from '@/theme';
import { weekOf } from '@/utils/days';

interface Props {
  day: string;
  today: string;
  /** Gives nothing for today. */
  onChange: (day: string | undefined) => void;
  grow?: boolean;
}

const TodayPill = memo(function TodayPill({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Tappable aria-label={t('planning.backToToday')} onPress={onPress} style={styles.target}>
      <Pill hue="blue" label={t('common.today')} />
    </Tappable>
  );
});

/** The arrows go a week at a time, and the week's name opens a calendar. */
export function WeekStepper({ day, today, onChange, grow }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const narrow = useNarrowLayout();
  const [picking, setPicking] = useState(false);
  const week = weekOf(day);
  const thisMonday = weekOf(today).from;
  const year = week.from.slice(0, 4);
  const inOtherYear = !today.startsWith(year) && week.to.startsWith(year);
  const span = inOtherYear ? `${words.daySpan(week)} ${year}` : words.daySpan(week);

  function step(days: number): void {
    const monday = addDays(week.from, days);
    onChange(monday === thisMonday ? undefined : monday);
  }
  const stepBack = useStableCallback(() => step(-7));
  const stepOn = useStableCallback(() => step(7));

  function goTo(picked: string): void {
    setPicking(false);
    onChange(picked === today ? undefined : picked);
  }
  const goToToday = useStableCallback(() => goTo(today));

  return (
    <Row gap="none" grow={grow}>
      <IconButton icon="chevron-left" label={t('mySessions.week.previous')} onPress={stepBack} />
      <Row gap="xs" justify="center" style={grow ? styles.filling : styles.fixed}>
        <Tappable
          aria-label={`${words.week(day)}, ${span}. ${t('planning.goToDate')}`}
          onPress={() => setPicking(true)}
          style={[styles.target, styles.name]}
        >
          <Row gap="none">
            <Text variant="heading" align="center" aria-live="polite">
              {words.week(day)}
            </Text>
            <Icon name="chevron-down" size="sm" tone="muted" />
          </Row>
          <Caption align="center">{span}</Caption>
        </Tappable>
        {day !== today && !narrow && <TodayPill onPress={goToToday} />}
      </Row>
      <IconButton icon="chevron-right" label={t('mySessions.week.next')} onPress={stepOn} />
      {picking && (
        <Sheet
          icon="calendar"
          hue="teal"
          title={t('planning.goToDate')}
          onClose={() => setPicking(false)}
          footer={<Button variant="secondary" label={t('common.today')} onPress={goToToday} />}
        >
          <MonthGrid value={day} onPick={goTo} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1, minWidth: 0 },
  // Wide enough for any week, so that the arrows stay under the pointer.
  fixed: { minWidth: layout.board.weekName },
  target: { ...centred, minWidth: sizes.touch, minHeight: sizes.touch, borderRadius: radii.sm },
  name: { flexShrink: 1 },
});
