import { addDays } from '@inhopp/contract/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, IconButton, Pill, Row, Tappable, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { centred, layout, radii, sizes } from '@/theme';
import { weekOf } from '@/utils/days';

interface Props {
  day: string;
  today: string;
  /** Gives a Monday, or nothing for this week. */
  onChange: (day: string | undefined) => void;
  grow?: boolean;
}

export function WeekStepper({ day, today, onChange, grow }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const week = weekOf(day);
  const thisMonday = weekOf(today).from;
  const elsewhere = day !== today;
  const year = week.from.slice(0, 4);
  const inOtherYear = !today.startsWith(year) && week.to.startsWith(year);
  const span = inOtherYear ? `${words.daySpan(week)} ${year}` : words.daySpan(week);

  function step(days: number): void {
    const monday = addDays(week.from, days);
    onChange(monday === thisMonday ? undefined : monday);
  }

  const name = (
    <>
      <Row gap="xs" justify="center" wrap>
        <Text variant="heading" aria-live="polite">
          {words.week(day)}
        </Text>
        {elsewhere && <Pill hue="blue" icon="undo" label={t('common.today')} />}
      </Row>
      <Caption>{span}</Caption>
    </>
  );

  return (
    <Row gap="none" grow={grow}>
      <IconButton
        icon="chevron-left"
        label={t('mySessions.week.previous')}
        onPress={() => step(-7)}
      />
      {elsewhere ? (
        <Tappable
          aria-label={`${words.week(day)}, ${span}. ${t('planning.backToToday')}`}
          onPress={() => onChange(undefined)}
          style={styles.name}
        >
          {name}
        </Tappable>
      ) : (
        <View style={styles.name}>{name}</View>
      )}
      <IconButton icon="chevron-right" label={t('mySessions.week.next')} onPress={() => step(7)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Wide enough for any week, so that the arrows stay under the pointer.
  name: {
    ...centred,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: layout.board.weekName,
    minHeight: sizes.touch,
    borderRadius: radii.sm,
  },
});
