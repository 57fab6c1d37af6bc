import { limits } from '@inhopp/contract/limits';
import type { Aspect, WeekValues } from '@inhopp/contract/planning';
import type { TimetableRow } from '@inhopp/contract/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, Icon, IconCircle, Pill, Row, Stack, Tappable, Text } from '@/components/common';
import { useDayList } from '@/components/features/planning/useDayList';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { sizes, spacing } from '@/theme';
import { dotted } from '@/utils/dotted';
import { hasClash, hasProblem } from '@/utils/importSteps';
import { useRowWords } from './useRowWords';
import { useTimetableWords } from './useTimetableWords';

interface Props {
  row: TimetableRow;
  /** Where it stands in the file. */
  place: string;
  onPress: () => void;
}

function RowIcon({ row }: Pick<Props, 'row'>): ReactElement {
  const { icon, color } = useDirectory().concept(row.conceptId);
  if (row.leftOut) return <IconCircle icon="forbid" hue="grey" />;
  if (hasProblem(row)) return <IconCircle icon="error" hue="red" />;
  return row.conceptId ? (
    <IconCircle icon={icon} hue={color} />
  ) : (
    <IconCircle icon="add" hue="green" />
  );
}

/** What is wrong with a row, or worth knowing about it. */
function Remarks({ row }: Pick<Props, 'row'>): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const dayList = useDayList();
  const { aspects } = useTimetableWords();
  const { concept, personName } = useDirectory();
  const { change, keeps, cancelled, note } = row;
  const spell = (some: Aspect[], values: WeekValues): string =>
    dotted(...some.map((aspect) => aspects(values)[aspect]));

  function sentenceOf({ code, dates: days, coachId }: TimetableRow['warnings'][number]): string {
    const dates = dayList(days);
    if (code === 'closed') return t('sessionForm.skippedDates', { dates, count: days.length });
    if (code === 'roomInUse') return t('sessionForm.roomInUse', { dates });
    const what =
      code === 'tight' ? words.duration(limits.travelMinutes) : concept(row.conceptId).name;
    return t(`coachFit.sentence.${code}`, {
      name: personName(coachId ?? row.coachId),
      what,
      dates,
    });
  }

  return (
    <>
      {row.problems.map(({ code, value }) => (
        <Text key={code} tone="red">
          {t(`timetable.problems.${code}`, { value })}
        </Text>
      ))}
      {change && (
        <Text variant="medium" tone="purple">
          {t(change.decision === 'apply' ? 'terms.row.was' : 'terms.row.has', {
            values: spell(change.aspects, change.was),
          })}
        </Text>
      )}
      {change?.decision === 'apply' && change.kept.length > 0 && (
        <Text tone="muted">{t('terms.row.kept', { dates: dayList(change.kept) })}</Text>
      )}
      {change?.lasting && <Text tone="muted">{t('terms.row.lasting')}</Text>}
      {keeps && (
        <Text tone="yellow">
          {t('terms.row.has', {
            values: dotted(spell(keeps.aspects, keeps.values), dayList(keeps.dates)),
          })}
        </Text>
      )}
      {cancelled && (
        <Text tone="yellow">{t('terms.row.cancelled', { dates: dayList(cancelled) })}</Text>
      )}
      {note && <Text tone="yellow">{t(`terms.notes.${note}`)}</Text>}
      {hasClash(row) && (
        <Text tone="yellow">
          {t('timetable.review.clash', {
            // A changed week may have a substitute.
            name: change ? t('terms.row.itsCoach') : personName(row.coachId),
            dates: row.clashes.map(words.dayAndMonth).join(', '),
          })}
        </Text>
      )}
      {row.warnings.map((warning) => (
        <Text key={`${warning.code} ${warning.coachId}`} tone="yellow">
          {sentenceOf(warning)}
        </Text>
      ))}
    </>
  );
}

export function PreviewRow({ row, place, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, when, where } = useRowWords(row);
  const { coachId, sessions, existing, change, leftOut } = row;
  const changes = change?.decision === 'apply' ? change.sessions : 0;
  const tone = leftOut ? 'muted' : undefined;

  return (
    <Tappable onPress={onPress}>
      <Row align="start" style={styles.row}>
        <RowIcon row={row} />
        <Stack gap="xxs" grow>
          <Row gap="sm">
            <Text variant="strong" tone={tone} grow>
              {name}
            </Text>
            <Caption style={styles.place} align="right">
              {place}
            </Caption>
            <Icon name="chevron-right" tone="muted" />
          </Row>
          <Row gap="xs" wrap>
            <Stack gap="none" style={styles.facts}>
              <Text tone={tone}>{when}</Text>
              <Caption>{where}</Caption>
            </Stack>
            {leftOut && <Pill label={t('terms.row.leftOut')} />}
            {sessions > 0 && !coachId && <StatusPill status="unstaffed" />}
            {sessions > 1 && (
              <Pill hue="blue" label={t('timetable.sessions', { count: sessions })} />
            )}
            {changes > 0 && (
              <Pill hue="purple" label={t('terms.row.changes', { count: changes })} />
            )}
            {existing > 0 && !change && (
              <Pill label={t('timetable.summary.existing', { count: existing })} />
            )}
          </Row>
          <Remarks row={row} />
        </Stack>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.list },
  place: { maxWidth: '50%' },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.thumbnail },
});
