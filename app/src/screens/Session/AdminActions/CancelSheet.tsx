import type { Scope } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Notice, Text } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { ScopeChoice } from '@/components/features/planning/ScopeChoice';
import { SessionSheet, type SessionSheetProps } from '@/components/features/planning/SessionSheet';
import { useWhoIsTold } from '@/components/features/planning/useWhoIsTold';
import { useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { availability, cancelSessions } from '@/store/planning';

export function CancelSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const told = useWhoIsTold(session);
  const [scope, setScope] = useState<Scope>('one');
  const series = useResource(
    availability,
    scope === 'one' ? null : { id: session.id, edit: { scope } },
  );
  const count = scope === 'one' ? 1 : series.data?.count;
  const { run, busy, error } = useAction(cancel, { inline: true });

  async function cancel(chosen: Scope, key: string): Promise<void> {
    const cancelled = await cancelSessions(session.id, chosen, key);
    toast.success(t('manage.cancelled', { count: cancelled.length }));
    onClose();
  }

  return (
    <SessionSheet
      session={session}
      title={t('manage.cancelQuestion')}
      icon="calendar-close"
      hue="red"
      onClose={onClose}
      footer={
        <>
          <Notice kind="error" text={error} />
          <OnlineButton
            variant="danger"
            label={count ? t('manage.cancelCounted', { count }) : t('manage.cancelSeveral')}
            busy={busy}
            onPress={() => run(scope)}
          />
          <Button variant="secondary" label={t('manage.keep')} disabled={busy} onPress={onClose} />
        </>
      }
    >
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <Text>
        {t(`manage.cancelEffect.${scope}`)} {scope === 'one' && told}
      </Text>
      <Caption>{t('manage.restorable')}</Caption>
    </SessionSheet>
  );
}
