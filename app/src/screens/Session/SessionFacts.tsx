import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Pill, Row, Text } from '@/components/common';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { useMe } from '@/store/signIn';
import { dayIn } from '@/utils/days';
import { dotted } from '@/utils/dotted';

/** What, when, where and who. */
export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const words = useDateWords();
  const { personName } = useDirectory();
  const { concept, hours, gymName, zone } = useSessionWords()(session);
  const { coachId, date, status } = session;
  const today = useToday(session.gymId);
  const overnight = dayIn(session.end, zone) !== date && t('session.endsNextDay');

  return (
    <Card animated gap="sm">
      <Row gap="sm" justify="between" wrap>
        <Text variant="display" heading={2}>
          {concept.name}
        </Text>
        {status === 'staffed' && coachId === me.id ? (
          <Pill solid hue="blue" label={t('session.youLead')} />
        ) : (
          <StatusPill status={status} />
        )}
      </Row>
      <Fact
        icon="calendar"
        hue="blue"
        text={words.fullDay(date, today)}
        more={dotted(hours, overnight)}
      />
      <Fact icon="pin" hue="orange" text={gymName} more={session.room} />
      <Fact
        icon="more-fill"
        hue={coachId ? 'purple' : 'grey'}
        text={coachId ? personName(coachId) : t('session.noCoach')}
      />
    </Card>
  );
}
