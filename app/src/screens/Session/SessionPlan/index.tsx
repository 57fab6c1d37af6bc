import type { AttachedPlan } from '@inhopp/contract/planContent';
import type { Session } from '@inhopp/contract/sessions';
import { sum } from 'es-toolkit/math/sum';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Caption,
  Card,
  IconCircle,
  Pill,
  Row,
  SectionTitle,
  Stack,
  Text,
  TextLink,
} from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { PlanBlocks } from '@/components/features/plans/PlanBlocks';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNow } from '@/hooks/time/useNow';
import type { QueryResult } from '@/store/loader';
import { useSessionPlan } from '@/store/plans';
import { useMe } from '@/store/signIn';
import { dotted } from '@/utils/dotted';
import { isCancelled, isMineToChange } from '@/utils/sessionRules';
import { PlanLinks } from './PlanLinks';
import { PlanPickerSheet } from './PlanPickerSheet';

interface Props {
  session: Session;
  plan: QueryResult<AttachedPlan | null>;
}

function NoPlan({ onAttach }: { onAttach?: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card animated>
      <Row>
        <IconCircle icon="plan" hue={onAttach ? 'orange' : 'grey'} />
        <Stack gap="none" grow>
          <Text variant="strong">{t('session.noPlan')}</Text>
          <Caption>{onAttach && t('session.noPlanHint')}</Caption>
        </Stack>
      </Row>
      {onAttach && (
        <Button
          compact
          variant="blue"
          icon="attach"
          label={t('session.attachPlan')}
          onPress={onAttach}
        />
      )}
    </Card>
  );
}

/** The plan with each block's clock time. The session's coach can attach or replace it. */
export function SessionPlan({ session, plan: fetched }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { gym, personName } = useDirectory();
  const [picking, setPicking] = useState(false);
  const pick = isMineToChange(session, me, useNow()) ? () => setPicking(true) : undefined;
  const { planId, summary, plan, waiting } = useSessionPlan(session, fetched);
  const ownerId = plan.data?.ownerId ?? me.id;
  const author = ownerId !== me.id && t('session.planBy', { name: personName(ownerId) });

  return (
    <>
      {summary ? (
        <>
          <Stack gap="xxs">
            <SectionTitle
              title={summary.title}
              badge={
                <Pill
                  hue="blue"
                  label={t('common.minutes', { count: sum(summary.blockMinutes) })}
                />
              }
              action={
                pick && (
                  <TextLink
                    label={t('session.replace')}
                    aria-label={t('session.replacePlan')}
                    onPress={pick}
                  />
                )
              }
            />
            <Caption>{dotted(summary.format, author, waiting && t('plans.state.waiting'))}</Caption>
          </Stack>
          <Loaded query={plan} cards={1}>
            {(attached) =>
              attached && (
                <PlanBlocks
                  blocks={attached.blocks}
                  start={session.start}
                  timezone={gym(session.gymId).timezone}
                />
              )
            }
          </Loaded>
          {plan.data && <PlanLinks session={session} plan={plan.data} editable={!!pick} />}
        </>
      ) : (
        !isCancelled(session) && <NoPlan onAttach={pick} />
      )}
      {picking && (
        <PlanPickerSheet session={session} attachedId={planId} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
