import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { confirm, toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';
import { withdrawSwap } from '@/store/swaps';

export function WithdrawButton({
  session,
  compact,
}: {
  session: Session;
  compact?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { concept, when } = useSessionWords()(session);
  const narrow = useNarrowLayout();
  const mine = useMe().id === session.coachId;
  const named = { concept: concept.name, when, name: useDirectory().personName(session.coachId) };
  const withdraw = useAction(async (id: string, idempotencyKey) => {
    await withdrawSwap(id, idempotencyKey);
    toast.success(t(mine ? 'swap.withdrawn' : 'manage.withdrawn', named));
  });

  async function askFirst(): Promise<void> {
    const sure = await confirm({
      title: t('swap.withdrawQuestion'),
      text: t(mine ? 'swap.withdrawEffect' : 'manage.withdrawEffect', named),
      confirmLabel: t('swap.withdraw'),
      cancelLabel: t('swap.keepAsking'),
    });
    if (sure) await withdraw.run(session.id);
  }

  return (
    <OnlineButton
      variant="secondary"
      icon={compact || !narrow ? 'undo' : undefined}
      compact={compact}
      label={t(compact ? 'swap.withdraw' : 'swap.withdrawRequest')}
      aria-label={compact ? t('swap.withdrawNamed', named) : undefined}
      busy={withdraw.busy}
      onPress={askFirst}
    />
  );
}
