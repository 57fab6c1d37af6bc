import type { TimeAway } from '@inhopp/contract/swaps';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmSheet, ToggleRow } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useMyRequests } from '@/hooks/schedule/useOpenings';
import { toast } from '@/store/feedback';
import { endTimeAway } from '@/store/timeAway';
import { isWithin } from '@/utils/days';
import { AwaySummary } from './AwaySummary';

/** A period of my time away: how far its swaps have come, and the way to end it. */
export function AwayPeriod({ period }: { period: TimeAway }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const days = useDateWords().daySpan(period);
  const [ending, setEnding] = useState(false);
  const [withdraws, setWithdraws] = useState(true);
  // My requests follow each take as it happens, which the period's own count does not.
  const requests = useMyRequests().data;
  const count = requests?.filter(({ date }) => isWithin(date, period)).length ?? period.openSwaps;

  const end = useAction(
    async (withdrawSwaps: boolean, idempotencyKey) => {
      await endTimeAway(period.id, withdrawSwaps, idempotencyKey);
      toast.success(t('timeAway.ended'));
    },
    { inline: true },
  );

  return (
    <>
      <Card
        animated
        compact
        action={
          <Button
            compact
            variant="secondary"
            label={t('timeAway.end')}
            aria-label={t('timeAway.endNamed', { days })}
            onPress={() => setEnding(true)}
          />
        }
      >
        <AwaySummary
          {...period}
          openSwaps={count}
          origin={period.byAdmin ? t('coachPage.leave.byAdmin') : undefined}
        />
      </Card>
      <ConfirmSheet
        visible={ending}
        icon="sun"
        hue="yellow"
        title={t('timeAway.endQuestion')}
        text={t('timeAway.endEffect', { days })}
        confirmLabel={t('timeAway.endConfirm')}
        busy={end.busy}
        disabled={!online}
        error={end.error ?? (online ? undefined : t('common.needsConnection'))}
        onConfirm={() => end.run(withdraws)}
        onClose={() => setEnding(false)}
      >
        {count > 0 && (
          <ToggleRow
            title={t('timeAway.withdrawOpen', { count })}
            value={withdraws}
            onChange={setWithdraws}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
