import type { LaterGaps } from '@inhopp/contract/swaps';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Caption,
  Card,
  Chip,
  Divider,
  IconCircle,
  Pill,
  Row,
  Stack,
  Text,
  TextLink,
} from '@/components/common';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useOnline } from '@/hooks/common/useOnline';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useOpenSession } from '@/hooks/navigation/useOpenSession';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useMe } from '@/store/signIn';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';

interface Props {
  gaps: LaterGaps;
  onAssign: () => void;
}

const datesShown = 4;

/** The weeks of a series that need a coach. Each date opens its session. */
export function LaterCard({ gaps: { session, weeks }, onAssign }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenSession();
  const online = useOnline();
  const narrow = useNarrowLayout();
  const words = useDateWords();
  const { concept, hours, place } = useSessionWords()(session);
  const where = useMe().gymIds.length > 1 ? place : session.room;
  const [unfolded, setUnfolded] = useState(false);

  const { date } = session;
  const several = weeks.length > 1;
  const day = several
    ? t('openings.weekly', { weekday: words.longWeekday(date) })
    : words.shortDay(date);
  const when = capitalised(`${day}, ${hours}`);
  const unstaffed = weeks.filter(({ status }) => status === 'unstaffed').length;
  const asked = weeks.length - unstaffed;
  const listed = unfolded || weeks.length <= datesShown ? weeks : weeks.slice(0, datesShown - 1);
  const more = t('attention.moreDates', { count: weeks.length - listed.length });

  const footer = (
    <Stack gap="none">
      <Divider />
      <Row gap="sm">
        <Text variant="control" tone="muted" grow>
          {several
            ? words.daySpan({ from: date, to: weeks.at(-1)?.date ?? date })
            : words.week(date)}
        </Text>
        <TextLink
          label={t('manage.assignCoach')}
          aria-label={`${t('manage.assignCoach')}: ${concept.name}, ${when}`}
          disabled={!online}
          onPress={onAssign}
        />
      </Row>
      {several && (
        <Row gap="xs" wrap>
          {listed.map((week) => (
            <Chip
              key={week.id}
              label={words.dayAndMonth(week.date)}
              aria-label={`${words.dayAndMonth(week.date)}: ${concept.name}, ${t(`session.status.${week.status}`)}`}
              icon={unstaffed > 0 && week.status === 'swap_requested' ? 'swap' : undefined}
              onPress={() => navigation.navigate('Session', { id: week.id })}
            />
          ))}
          {listed !== weeks && <Chip label={more} onPress={() => setUnfolded(true)} />}
        </Row>
      )}
    </Stack>
  );

  return (
    <Card compact onPress={() => open(session)} footer={footer}>
      <Row>
        {!narrow && <IconCircle icon={concept.icon} hue={concept.color} />}
        <Row gap="xs" justify="between" wrap grow>
          <Stack gap="none" style={styles.texts}>
            <Text variant="strong">{when}</Text>
            <Caption numberOfLines={2}>{dotted(concept.name, where)}</Caption>
          </Stack>
          <Row gap="xs" wrap style={styles.texts}>
            {!several && <StatusPill status={session.status} />}
            {several && unstaffed > 0 && (
              <Pill solid hue="red" label={t('openings.weeksVacant', { count: unstaffed })} />
            )}
            {several && asked > 0 && (
              <Pill hue="orange" label={t('attention.weeksAsked', { count: asked })} />
            )}
          </Row>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { maxWidth: '100%' } });
