import { addDays } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { TimetableRow } from '@inhopp/contract/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { useDayList } from '@/components/features/planning/useDayList';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { sizes, spacing } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';
import { hasClash, hasProblem } from '@/utils/importSteps';

interface Props {
  row: TimetableRow;
  /** Where it stands in the file. */
  place: string;
}

const aSunday = '2023-01-01';

function RowIcon({ row }: Pick<Props, 'row'>): ReactElement {
  const { icon, color } = useDirectory().concept(row.conceptId);
  if (hasProblem(row)) return <IconCircle icon="error" hue="red" />;
  return row.conceptId ? (
    <IconCircle icon={icon} hue={color} />
  ) : (
    <IconCircle icon="add" hue="green" />
  );
}

export function PreviewRow({ row, place }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const dayList = useDayList();
  const { concept, gym, adminGyms, personName } = useDirectory();
  const { date, weekday, gymId, conceptId, coachId, sessions, existing } = row;

  const day = date
    ? `${words.weekday(date)} ${words.fullDate(date)}`
    : weekday && words.longWeekday(addDays(aSunday, weekday));
  const times = [row.startTime, row.endTime].filter(Boolean).join('–');
  const gymName = gymId ? adminGyms.length > 1 && gym(gymId).name : row.gym;

  function sentenceOf({ code, dates: days }: TimetableRow['warnings'][number]): string {
    const dates = dayList(days);
    if (code === 'closed') return t('sessionForm.skippedDates', { dates, count: days.length });
    if (code === 'roomInUse') return t('sessionForm.roomInUse', { dates });
    const what = code === 'tight' ? words.duration(limits.travelMinutes) : concept(conceptId).name;
    return t(`coachFit.sentence.${code}`, { name: personName(coachId), what, dates });
  }

  return (
    <Row align="start" style={styles.row}>
      <RowIcon row={row} />
      <Stack gap="xxs" grow>
        <Row gap="sm">
          <Text variant="strong" grow>
            {conceptId ? concept(conceptId).name : row.concept}
          </Text>
          <Caption style={styles.place} align="right">
            {place}
          </Caption>
        </Row>
        <Row gap="xs" wrap>
          <Stack gap="none" style={styles.facts}>
            <Text>{dotted(capitalised(day || ''), times)}</Text>
            <Caption>{dotted(gymName, row.room, coachId && personName(coachId))}</Caption>
          </Stack>
          {sessions > 0 && !coachId && <StatusPill status="unstaffed" />}
          {sessions > 1 && <Pill hue="blue" label={t('timetable.sessions', { count: sessions })} />}
          {existing > 0 && <Pill label={t('timetable.summary.existing', { count: existing })} />}
        </Row>
        {row.problems.map(({ code, value }) => (
          <Text key={code} tone="red">
            {t(`timetable.problems.${code}`, { value })}
          </Text>
        ))}
        {hasClash(row) && (
          <Text tone="yellow">
            {t('timetable.review.clash', {
              name: personName(coachId),
              dates: row.clashes.map(words.dayAndMonth).join(', '),
            })}
          </Text>
        )}
        {row.warnings.map((warning) => (
          <Text key={warning.code} tone="yellow">
            {sentenceOf(warning)}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.list },
  place: { maxWidth: '50%' },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.thumbnail },
});
