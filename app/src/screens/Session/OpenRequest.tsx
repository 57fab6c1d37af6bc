import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, IconCircle, Row, Stack, Text } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { InReturn } from '@/components/features/schedule/InReturn';
import { WithdrawButton } from '@/components/features/schedule/WithdrawButton';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { useMe, useRunsGym } from '@/store/signIn';
import { askEveryone, openSwap } from '@/store/swaps';
import { isPutTo } from '@/utils/sessionRules';
import { CandidateList } from './CandidateList';
import { usePromise } from './usePromise';
import { WhoWasAsked } from './WhoWasAsked';

interface Props {
  session: Session;
  swap: NonNullable<Session['swap']>;
}

/** A session's open swap request: who asks, their message, and who was asked. */
export function OpenRequest({ session, swap }: Props): ReactElement {
  const { t } = useTranslation();
  const { gym, personName } = useDirectory();
  const me = useMe();
  const mine = me.id === session.coachId;
  const toMe = isPutTo(session, me);
  const manages = useRunsGym(session.gymId) || mine;
  const promise = usePromise(session, swap);
  const { data } = useResource(openSwap, session.id);
  const isOutsider = !!swap.toUserIds && !toMe && !manages;
  // What is cached may be an earlier request for the same session.
  const request = data?.id === swap.id && !isOutsider ? data : undefined;
  const opening = useAction(async () => {
    await askEveryone(session.id);
    toast.success(t('swap.opened'));
  });

  function title(): string {
    const name = personName(session.coachId);
    if (mine) return t(swap.toUserIds ? 'swap.waitingForChosen' : 'swap.waiting');
    if (toMe) return t(swap.inReturnId ? 'swap.offersYou' : 'swap.asksYou', { name });
    if (swap.inReturnId) return t('swap.offersOther', { name });
    return t(swap.toUserIds ? 'swap.asksOthers' : 'swap.wanted', { name });
  }

  return (
    <Card animated tint="orange">
      <Row>
        <IconCircle icon="swap" hue="orange" ground="white" />
        <Stack gap="none" grow>
          <Text variant="strong">{title()}</Text>
          <Caption>{!manages && !swap.toUserIds && t('swap.asked', { count: swap.asked })}</Caption>
        </Stack>
      </Row>
      {!!request?.note && <Text>{t('swap.quoted', { note: request.note })}</Text>}
      {!!swap.inReturnId && (mine || toMe) && (
        <InReturn id={swap.inReturnId} requesterId={session.coachId} />
      )}
      {manages && <WhoWasAsked session={session} />}
      {!manages && !swap.inReturnId && !!request?.taggedUserIds.length && (
        <Card padding="list">
          <CandidateList
            candidates={request.taggedUserIds.map((userId) => ({ userId }))}
            zone={gym(session.gymId).timezone}
          />
        </Card>
      )}
      <Caption>{mine && promise}</Caption>
      <Caption>{!mine && request?.includePlan === false && t('swap.withoutPlan')}</Caption>
      {manages && swap.toUserIds && !swap.inReturnId && (
        <OnlineButton
          variant="secondary"
          icon="team"
          label={t('swap.askEveryone')}
          busy={opening.busy}
          onPress={opening.run}
        />
      )}
      {manages && !mine && <WithdrawButton session={session} />}
    </Card>
  );
}
