import type { Session } from '@inhopp/contract/sessions';
import { groupBy } from 'es-toolkit/array/groupBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  Card,
  ListCard,
  ListRow,
  Pill,
  Row,
  SectionTitle,
  TextLink,
} from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useMe } from '@/store/signIn';
import { personHue } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { noWrap } from '@/utils/dotted';
import { sortedByName } from '@/utils/lists';

const initialDays = 7;

/** Who is told when these sessions are cancelled, and what goes on each day. */
export function ClosurePreview({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const me = useMe();
  const { concept, gym, personName } = useDirectory();
  const [unfolded, setUnfolded] = useState(false);

  const days = Object.entries(groupBy(sessions, ({ date }) => date));
  const shownDays = unfolded ? days : days.slice(0, initialDays);
  const coachIds = sessions.flatMap(({ coachId }) => (coachId && coachId !== me.id ? coachId : []));
  const told = sortedByName([...new Set(coachIds)].map((id) => ({ id, name: personName(id) })));
  const briefly = ({ start, gymId, conceptId }: Session): string =>
    noWrap(`${words.time(start, gym(gymId).timezone)} ${concept(conceptId).name}`);

  return (
    <>
      <SectionTitle title={t('closeDays.goes', { count: sessions.length })} />
      <ListCard>
        {shownDays.map(([day, cancelled]) => (
          <ListRow
            bold
            key={day}
            title={capitalised(words.longDay(day))}
            detail={cancelled.map(briefly).join(', ')}
          />
        ))}
        {shownDays.length < days.length && (
          <TextLink
            icon="chevron-down"
            label={t('closeDays.showAll', { days: days.length })}
            onPress={() => setUnfolded(true)}
          />
        )}
      </ListCard>
      {told.length > 0 && (
        <>
          <SectionTitle title={t('closeDays.told', { count: told.length })} />
          <Card>
            <Row gap="xs" wrap>
              {told.map(({ id, name }) => (
                <Pill key={id} hue={personHue(id)} label={name} />
              ))}
            </Row>
            <Caption>{t('closeDays.toldHint')}</Caption>
          </Card>
        </>
      )}
    </>
  );
}
