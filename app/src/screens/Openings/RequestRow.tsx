import type { Session } from '@inhopp/contract/sessions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common';
import { SessionRow } from '@/components/features/schedule/SessionRow';
import { WithdrawButton } from '@/components/features/schedule/WithdrawButton';

/** A session that I have requested a swap for. */
export const RequestRow = memo(function RequestRow({
  session,
}: {
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const count = session.swap?.asked ?? 0;

  return (
    <SessionRow
      showGym
      session={session}
      marks={<Pill hue={count > 0 ? 'grey' : 'red'} label={t('openings.asked', { count })} />}
      footer={<WithdrawButton compact session={session} />}
    />
  );
});
