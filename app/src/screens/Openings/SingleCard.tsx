import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Row, Stack } from '@/components/common';
import { AnswerButtons } from '@/components/features/schedule/AnswerButtons';
import { AwayPill } from '@/components/features/schedule/AwayPill';
import { InReturn } from '@/components/features/schedule/InReturn';
import { UndoButton } from '@/components/features/schedule/UndoButton';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import type { ListedOpening } from '@/hooks/schedule/useSteadyOpenings';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { useCanUndoTake } from '@/store/recentTakes';
import { useHeldSession } from '@/store/sessions';
import { useMe } from '@/store/signIn';
import { firstName } from '@/utils/firstName';
import { isPutTo } from '@/utils/sessionRules';
import { OpeningFrame } from './OpeningFrame';

export const SingleCard = memo(function SingleCard({
  opening,
}: {
  opening: ListedOpening;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { away, atGymFrom, atGymUntil, closed } = opening;
  const session = useHeldSession(opening.session.id) ?? opening.session;
  const { id, coachId, status, swap } = session;
  const day = useDateWords().day(session.date, useToday(session.gymId));
  const { concept, when } = useSessionWords()(session);
  const coach = useDirectory().personName(coachId);
  const undoable = useCanUndoTake(id);
  const named = { concept: concept.name, when };
  const mine = coachId === me.id && status !== 'cancelled';

  function state(): ReactElement {
    if (mine) return <Pill solid hue="green" label={t('take.mine')} />;
    if (status === 'staffed' && coachId !== opening.session.coachId)
      return <Pill hue="green" label={t('chat.swap.taken', { name: coach })} />;
    if (closed) return <Pill label={t('openings.closed')} />;
    if (!swap) return <Pill hue="red" label={t('session.status.unstaffed')} />;
    if (!isPutTo(session, me))
      return <Pill hue="orange" label={t('openings.asks', { name: coach })} />;
    const label = t(swap.inReturnId ? 'swap.offersYou' : 'openings.asksYou', {
      name: firstName(coach),
    });
    return <Pill solid hue="orange" label={label} />;
  }

  const footer = closed ? (
    undoable && (
      <Row gap="sm">
        <Stack grow />
        <Stack grow>
          <UndoButton compact wide sessionId={id} aria-label={t('take.undoNamed', named)} />
        </Stack>
      </Row>
    )
  ) : (
    <AnswerButtons
      compact
      wide
      sessionId={id}
      start={session.start}
      swapId={swap?.id}
      inReturnId={swap?.inReturnId}
      named={named}
    />
  );

  return (
    <OpeningFrame session={session} day={day} open={!closed} mine={mine} footer={footer}>
      <Row gap="xs" wrap>
        {state()}
        {!closed && !!(atGymUntil ?? atGymFrom) && (
          <Pill hue="green" label={t(atGymUntil ? 'openings.afterMine' : 'openings.beforeMine')} />
        )}
        {!closed && away && <AwayPill />}
      </Row>
      {!closed && !!swap?.inReturnId && <InReturn id={swap.inReturnId} requesterId={coachId} />}
    </OpeningFrame>
  );
});
