import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, IconCircle, Row, Stack, Text } from '@/components/common';
import { WithdrawButton } from '@/components/features/schedule/WithdrawButton';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useResource } from '@/store/loader';
import { useMe, useRunsGym } from '@/store/signIn';
import { openSwap } from '@/store/swaps';
import { CandidateList } from './CandidateList';

interface Props {
  session: Session;
  swap: NonNullable<Session['swap']>;
}

/** A session's open swap request: who asks, their message, and who was asked. */
export function OpenRequest({ session, swap }: Props): ReactElement {
  const { t } = useTranslation();
  const { gym, personName } = useDirectory();
  const mine = useMe().id === session.coachId;
  const isAdmin = useRunsGym(session.gymId);
  const { data } = useResource(openSwap, session.id);
  // What is cached may be an earlier request for the same session.
  const request = data?.id === swap.id ? data : undefined;

  return (
    <Card animated tint="orange">
      <Row>
        <IconCircle icon="swap" hue="orange" ground="white" />
        <Stack gap="none" grow>
          <Text variant="strong">
            {mine ? t('swap.waiting') : t('swap.wanted', { name: personName(session.coachId) })}
          </Text>
          <Caption>{t('swap.asked', { count: swap.asked })}</Caption>
        </Stack>
      </Row>
      {!!request?.note && <Text>{t('swap.quoted', { note: request.note })}</Text>}
      {!!request?.taggedUserIds.length && (
        <Card padding="list">
          <CandidateList
            candidates={request.taggedUserIds.map((userId) => ({ userId }))}
            zone={gym(session.gymId).timezone}
          />
        </Card>
      )}
      <Caption>{mine && t('swap.promise')}</Caption>
      <Caption>{!mine && request?.includePlan === false && t('swap.withoutPlan')}</Caption>
      {isAdmin && !mine && <WithdrawButton session={session} />}
    </Card>
  );
}
