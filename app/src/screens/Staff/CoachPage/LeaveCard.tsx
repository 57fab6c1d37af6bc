import type { CoachOverview } from '@inhopp/contract/coachPage';
import type { Coach } from '@inhopp/contract/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { useDateWords } from '@/hooks/time/useDateWords';
import { endLeave } from '@/store/coachPage';
import { confirm, toast } from '@/store/feedback';
import { firstName } from '@/utils/firstName';
import { AwaySummary } from '../../TimeAway/AwaySummary';
import { LeaveSheet } from '../../TimeAway/LeaveSheet';

interface Props {
  coach: Coach;
  period: CoachOverview['timeAway'][number];
}

/** A period of a coach's time away. What an admin entered, an admin can change or end. */
export function LeaveCard({ coach, period }: Props): ReactElement {
  const { t } = useTranslation();
  const offline = !useOnline();
  const days = useDateWords().daySpan(period);
  const name = firstName(coach.name);
  const [changing, setChanging] = useState(false);
  const change = { onPress: () => setChanging(true), disabled: offline };
  const mayChange = period.byAdmin && coach.active;

  const end = useAction(async (id: string, idempotencyKey) => {
    await endLeave(id, idempotencyKey);
    toast.success(t('coachPage.leave.ended'));
  });

  async function askToEnd(): Promise<void> {
    const confirmed = await confirm({
      title: t('coachPage.leave.endQuestion', { name }),
      text: t('coachPage.leave.endEffect', { name, days }),
      confirmLabel: t('timeAway.endConfirm'),
    });
    if (confirmed) await end.run(period.id);
  }

  return (
    <Card compact>
      <AwaySummary
        {...period}
        origin={t(`coachPage.leave.${period.byAdmin ? 'byAdmin' : 'byCoach'}`, { name })}
      />
      {period.unasked > 0 && (
        <Notice
          kind={mayChange ? 'warning' : 'neutral'}
          text={t('coachPage.leave.unasked', { count: period.unasked })}
          action={mayChange ? { ...change, label: t('coachPage.leave.ask') } : undefined}
        />
      )}
      {mayChange && (
        <Row gap="sm" wrap>
          <Button
            {...change}
            compact
            variant="secondary"
            label={t('coachPage.leave.change')}
            aria-label={t('coachPage.leave.changeNamed', { days })}
          />
          <Button
            compact
            variant="secondary"
            label={t('timeAway.end')}
            aria-label={t('timeAway.endNamed', { days })}
            busy={end.busy}
            disabled={offline}
            onPress={askToEnd}
          />
        </Row>
      )}
      {changing && (
        <LeaveSheet coachId={coach.id} period={period} onClose={() => setChanging(false)} />
      )}
    </Card>
  );
}
