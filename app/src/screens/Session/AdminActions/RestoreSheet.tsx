import type { Scope } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Notice } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { ScopeChoice } from '@/components/features/planning/ScopeChoice';
import { SessionSheet, type SessionSheetProps } from '@/components/features/planning/SessionSheet';
import { WhatComesBack } from '@/components/features/planning/WhatComesBack';
import { useAction } from '@/hooks/forms/useAction';
import { closedDays } from '@/store/closedDays';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { restorable, restoreSessions } from '@/store/planning';

interface Choice {
  scope: Scope;
  withCoach: boolean;
}

export function RestoreSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<Scope>('one');
  const [withCoach, setWithCoach] = useState(true);
  const preview = useResource(restorable, { id: session.id, scope });
  const closed = useResource(closedDays, session.gymId).data ?? [];
  const count = preview.data?.length;
  const { run, busy, error } = useAction(restore, { inline: true });

  async function restore(choice: Choice, key: string): Promise<void> {
    await restoreSessions(session.id, choice, key);
    toast.success(t('manage.restored', { count }));
    onClose();
  }

  return (
    <SessionSheet
      session={session}
      title={t('manage.restoreQuestion')}
      icon="undo"
      hue="green"
      onClose={onClose}
      footer={
        <>
          <Notice kind="error" text={error} />
          <OnlineButton
            label={t('manage.restoreCounted', { count: count ?? 1 })}
            disabled={!count}
            busy={busy}
            onPress={() => run({ scope, withCoach })}
          />
        </>
      }
    >
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <WhatComesBack preview={preview} withCoach={withCoach} onChange={setWithCoach} />
      {scope === 'one' && closed.some(({ date }) => date === session.date) && (
        <Notice kind="warning" icon="lock" text={t('manage.restoreOnClosedDay')} />
      )}
      {scope === 'following' && <Caption>{t('manage.staysCancelled')}</Caption>}
    </SessionSheet>
  );
}
