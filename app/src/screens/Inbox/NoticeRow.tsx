import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, Card, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useOpenSession } from '@/hooks/navigation/useOpenSession';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import type { NoticeSessions } from '@/store/inbox';
import { useHeldSession } from '@/store/sessions';
import { useMe } from '@/store/signIn';
import { dotted } from '@/utils/dotted';

/** A session as it is now, with what was different before. One that is gone shows as it was. */
export const NoticeRow = memo(function NoticeRow({
  id,
  was,
  gone,
}: NoticeSessions['rows'][number]): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const { personName } = useDirectory();
  const words = useDateWords();
  const today = useToday();
  const describe = useSessionWords();
  const open = useOpenSession();
  const session = useHeldSession(gone ? undefined : id);
  const shown = session ?? was;
  if (!shown) return null;

  const { concept, place, hours } = describe(shown);
  const factsOf = (each: typeof shown): string[] => {
    const { concept, gymName, hours } = describe(each);
    return [words.shortDay(each.date), hours, concept.name, gymName, each.room];
  };
  const facts = factsOf(shown);
  const before = was && dotted(...factsOf(was).filter((fact, at) => fact !== facts[at]));
  const coachId = session?.status === 'staffed' && session.coachId;

  return (
    <Card compact onPress={session && (() => open(session))}>
      <Row>
        <IconCircle icon={concept.icon} hue={session ? concept.color : 'grey'} />
        <Row gap="xs" justify="between" wrap grow>
          <Stack gap="none" style={styles.texts}>
            <Text variant="strong">{`${words.day(shown.date, today)}, ${hours}`}</Text>
            <Caption>{dotted(concept.name, place)}</Caption>
            <Caption>{before && t('inbox.before', { before })}</Caption>
          </Stack>
          {session && <StatusPill status={session.status} />}
          {coachId === me.id && <Pill solid hue="blue" label={t('common.you')} />}
          {!!coachId && coachId !== me.id && <Pill label={personName(coachId)} />}
        </Row>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });
