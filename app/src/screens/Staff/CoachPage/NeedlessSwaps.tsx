import type { Coach } from '@inhopp/contract/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { useAction } from '@/hooks/forms/useAction';
import { withdrawNeedless } from '@/store/coachPage';
import { toast } from '@/store/feedback';
import { firstName } from '@/utils/firstName';

/** The requests that are left at my gyms when someone else has ended or shortened the time away. */
export function NeedlessSwaps({ coach, count }: { coach: Coach; count: number }): ReactElement {
  const { t } = useTranslation();
  const name = firstName(coach.name);
  const withdrawal = useAction(async (id: string, idempotencyKey) => {
    await withdrawNeedless(id, idempotencyKey);
    toast.success(t('coachPage.leave.withdrawn', { name, count }));
  });

  return (
    <Card tint="orange">
      <Text>{t('coachPage.leave.needless', { name, count })}</Text>
      <OnlineButton
        compact
        variant="secondary"
        label={t('timeAway.withdrawOpen', { count })}
        busy={withdrawal.busy}
        onPress={() => withdrawal.run(coach.id)}
      />
    </Card>
  );
}
