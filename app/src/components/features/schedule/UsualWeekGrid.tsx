import { dayPartHours, dayParts } from '@inhopp/contract/choices';
import type { BusyPart } from '@inhopp/contract/usualWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Tappable, Text } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { colors, hues, radii, sizes, spacing } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { daysOf, weekOf } from '@/utils/days';

interface Props {
  busy: BusyPart[];
  /** Without it, the week is only shown. */
  onToggle?: (part: BusyPart) => void;
}

/** Seven days by five parts, each ticked where the coach can usually step in. */
export function UsualWeekGrid({ busy, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const dayNames = daysOf(weekOf(useToday())).map((day) => capitalised(words.weekday(day)));

  return (
    <Stack gap="none">
      <Row aria-hidden gap="none">
        <View style={styles.day} />
        {dayParts.map((part) => (
          <Text
            key={part}
            variant="badge"
            tone="muted"
            align="center"
            grow
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {dayPartHours[part].map((hour) => hour % 24 || '').join('–')}
          </Text>
        ))}
      </Row>
      {dayNames.map((day, index) => (
        <Row key={day} gap="none">
          <Text
            aria-hidden
            variant="badge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.day}
          >
            {day}
          </Text>
          {dayParts.map((part) => {
            const weekday = index + 1;
            const [from, to] = dayPartHours[part];
            const free = !busy.some((each) => each.weekday === weekday && each.part === part);
            return (
              <Tappable
                key={part}
                role="checkbox"
                aria-label={t('usualWeek.part', { day, from, to })}
                aria-checked={free}
                disabled={!onToggle}
                onPress={() => onToggle?.({ weekday, part })}
                style={styles.target}
              >
                <View style={[styles.cell, free && styles.free]}>
                  <Icon name={free ? 'check' : 'minus'} tone={free ? 'green' : 'muted'} />
                </View>
              </Tappable>
            );
          })}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { width: sizes.circle.md },
  target: { flex: 1, padding: spacing.xxs, borderRadius: radii.sm },
  cell: {
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
  free: { backgroundColor: hues.green.tint },
});
