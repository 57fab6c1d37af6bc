import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateWords } from '@/hooks/time/useDateWords';
import { centred, circle, hues, radii, sizes } from '@/theme';
import { deviceDay, firstOfMonth } from '@/utils/days';
import { IconButton } from '../IconButton';
import { MonthDays, WeekdayNames } from '../MonthDays';
import { Row, Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { openingDay, type DayRange } from './days';

interface Props extends DayRange {
  value: string;
  onPick: (day: string) => void;
}

export function MonthGrid({ value, min, max, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const [month, setMonth] = useState(() => firstOfMonth(openingDay(value, { min, max })));
  const today = deviceDay();

  function drawDay(day: string): ReactElement {
    const barred = (!!min && day < min) || (!!max && day > max);

    return (
      <Tappable
        role="radio"
        aria-checked={day === value}
        aria-label={words.fullDay(day, today)}
        disabled={barred}
        onPress={() => onPick(day)}
        style={styles.cell}
      >
        <View style={[styles.day, day === today && styles.today, day === value && styles.chosen]}>
          <Text
            variant="medium"
            tone={day === value ? 'inverse' : 'default'}
            color={barred ? hues.grey.bright : undefined}
          >
            {Number(day.slice(8))}
          </Text>
        </View>
      </Tappable>
    );
  }

  return (
    <Stack>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => setMonth(firstOfMonth(month, -1))}
        />
        <Text variant="heading" align="center" aria-live="polite" grow>
          {`${words.month(month)} ${month.slice(0, 4)}`}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => setMonth(firstOfMonth(month, 1))}
        />
      </Row>
      <WeekdayNames />
      <View role="radiogroup" style={styles.weeks}>
        <MonthDays month={month} drawDay={drawDay} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay where they are from month to month.
  weeks: { minHeight: 6 * sizes.touch },
  cell: {
    ...centred,
    alignSelf: 'stretch',
    minHeight: sizes.touch,
    borderRadius: radii.sm,
  },
  day: circle(sizes.chip),
  today: { backgroundColor: hues.blue.tint },
  chosen: { backgroundColor: hues.blue.fill },
});
