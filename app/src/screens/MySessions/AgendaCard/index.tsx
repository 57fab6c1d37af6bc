import type { Session } from '@inhopp/contract/sessions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockBar, Caption, Card, IconCircle, Pill, Row, Stack, Text } from '@/components/common';
import { LeadButton } from '@/components/features/schedule/LeadButton';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useTimeToLead } from '@/hooks/lead/useTimeToLead';
import { useOpenSession } from '@/hooks/navigation/useOpenSession';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useNow } from '@/hooks/time/useNow';
import { usePlanSummary } from '@/store/plans';
import { dotted } from '@/utils/dotted';
import { hasEnded, isCancelled } from '@/utils/sessionRules';
import { Countdown } from './Countdown';

/** One of my own sessions, with its plan. */
export const AgendaCard = memo(function AgendaCard({
  session,
}: {
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const open = useOpenSession();
  const { concept, hours, place } = useSessionWords()(session);
  const plan = usePlanSummary(session);
  const { swap } = session;
  const cancelled = isCancelled(session);
  const ended = hasEnded(session, useNow());
  const leadable = useTimeToLead(session);

  return (
    <Card
      animated
      gap="sm"
      onPress={() => open(session)}
      footer={leadable && <LeadButton session={session} />}
    >
      <Row>
        <IconCircle icon={concept.icon} hue={cancelled ? 'grey' : concept.color} />
        <Stack gap="none" grow>
          <Row gap="xs" justify="between" wrap>
            <Text variant="heading" tone={cancelled ? 'muted' : 'default'}>
              {concept.name}
            </Text>
            {cancelled ? <StatusPill status="cancelled" /> : <Countdown session={session} />}
          </Row>
          <Caption numberOfLines={2}>{dotted(hours, place)}</Caption>
        </Stack>
      </Row>
      {!cancelled && plan && <BlockBar minutes={plan.blockMinutes} />}
      {!cancelled && (plan || !ended) && (
        <Row gap="sm" justify="between" wrap>
          {plan ? (
            <Caption numberOfLines={3}>
              <Text bold tone="default">
                {plan.title}
              </Text>
              {plan.format && ` · ${plan.format}`}
            </Caption>
          ) : (
            <Caption>{t('session.noPlan')}</Caption>
          )}
          {swap && (
            <Pill hue="orange" label={t('mySessions.swapRequested', { count: swap.asked })} />
          )}
        </Row>
      )}
    </Card>
  );
});
