import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, type GlyphName, IconCircle, Pill, Row, Text } from '@/components/common';
import { useDateWords } from '@/hooks/useDateWords';
import { useDirectory } from '@/hooks/useDirectory';
import { useSessionWords } from '@/hooks/useSessionWords';
import { useMe } from '@/store/signIn';
import type { Hue } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { dayIn } from '@/utils/days';
import { dotted } from '@/utils/dotted';
import { StatusPill } from '../StatusPill';

function Fact({ icon, hue, text }: { icon: GlyphName; hue: Hue; text: string }): ReactElement {
  return (
    <Row>
      <IconCircle icon={icon} hue={hue} />
      <Text variant="medium" grow>
        {text}
      </Text>
    </Row>
  );
}

/** What, when, where and who. */
export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const words = useDateWords();
  const { personName } = useDirectory();
  const { concept, hours, place, zone } = useSessionWords()(session);
  const { coachId, date, status } = session;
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
        text={dotted(capitalised(words.longDay(date)), hours, overnight)}
      />
      <Fact icon="pin" hue="orange" text={place} />
      <Fact
        icon="more-fill"
        hue={coachId ? 'purple' : 'grey'}
        text={coachId ? personName(coachId) : t('session.noCoach')}
      />
    </Card>
  );
}
