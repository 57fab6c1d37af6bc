import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hues } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { dayOf, openingDay, spellDay, type DayRange } from './days';
import { styles } from './styles';

interface Props extends DayRange {
  value: string;
  onPick: (day: string) => void;
}

// Always six weeks, so that the arrows stay where they are from month to month.
const cells = 6 * 7;

export function MonthGrid({ value, min, max, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = t('common.locale');
  const [month, setMonth] = useState(() => startOfMonth(openingDay(value, { min, max })));
  const [today] = useState(() => dayOf(new Date()));
  const dates = Array.from({ length: cells }, (_, index) => addDays(startOfISOWeek(month), index));

  function drawDay(date: Date): ReactElement {
    const day = dayOf(date);
    if (date.getMonth() !== month.getMonth()) return <View key={day} style={styles.cell} />;
    const barred = (!!min && day < min) || (!!max && day > max);

    return (
      <Tappable
        key={day}
        role="radio"
        aria-checked={day === value}
        aria-label={spellDay(day, locale)}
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
            {date.getDate()}
          </Text>
        </View>
      </Tappable>
    );
  }

  return (
    <Stack gap="none">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" align="center" aria-live="polite" grow>
          {capitalised(month.toLocaleDateString(locale, { month: 'long', year: 'numeric' }))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row role="radiogroup" gap="none" wrap>
        {dates.slice(0, 7).map((date) => (
          <View key={date.getDay()} aria-hidden style={styles.cell}>
            <Text variant="caption" tone="muted">
              {date.toLocaleDateString(locale, { weekday: 'short' })}
            </Text>
          </View>
        ))}
        {dates.map(drawDay)}
      </Row>
    </Stack>
  );
}
