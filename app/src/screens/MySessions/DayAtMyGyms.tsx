import type { Gym } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ListCard, SectionTitle, Text, TextLink } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useGymSessions } from '@/store/sessions';
import { dotted } from '@/utils/dotted';
import { BriefRow } from './BriefRow';

const gymsAtATime = 5;

function GymDay({ gym, day }: { gym: Gym; day: string }): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const describe = useSessionWords();
  const query = useGymSessions(gym.id, { from: day, to: day });

  function drawRow(session: Session): ReactElement {
    const { concept, hours } = describe(session);
    const { id, coachId, room } = session;
    return (
      <BriefRow
        key={id}
        session={session}
        concept={concept}
        title={dotted(hours, concept.name)}
        detail={dotted(coachId && personName(coachId), room)}
      />
    );
  }

  return (
    <>
      <SectionTitle title={gym.name} />
      <Loaded query={query} cards={1}>
        {(sessions) =>
          sessions.length > 0 ? (
            <ListCard animated>{sessions.map(drawRow)}</ListCard>
          ) : (
            <Caption>{t('mySessions.noneAtGym')}</Caption>
          )
        }
      </Loaded>
    </>
  );
}

/** What an admin who leads no class sees of the chosen day. */
export function DayAtMyGyms({ gyms, day }: { gyms: Gym[]; day: string }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(gymsAtATime);

  return (
    <>
      <Text tone="muted">{t('mySessions.noneOfMyOwn')}</Text>
      {gyms.slice(0, shown).map((gym) => (
        <GymDay key={gym.id} gym={gym} day={day} />
      ))}
      {shown < gyms.length && (
        <TextLink
          icon="chevron-down"
          label={t('mySessions.moreGyms')}
          onPress={() => setShown(shown + gymsAtATime)}
        />
      )}
    </>
  );
}
