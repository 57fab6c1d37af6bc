import type { Scope } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { ScopeChoice } from '@/components/features/planning/ScopeChoice';
import { SessionSheet, type SessionSheetProps } from '@/components/features/planning/SessionSheet';
import { useWhoIsTold } from '@/components/features/planning/useWhoIsTold';
import { useAction } from '@/hooks/forms/useAction';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { deleteSessions, followingSessions } from '@/store/planning';
import { isCancelled } from '@/utils/sessionRules';

export function DeleteSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const told = useWhoIsTold(session);
  const goBack = useGoBack();
  const [scope, setScope] = useState<Scope>('one');
  const following = useResource(followingSessions, scope === 'one' ? null : session.id);
  const count = following.data?.ids.length;
  const { run, busy, error } = useAction(remove, { inline: true });

  async function remove(chosen: Scope, key: string): Promise<void> {
    toast.success(t('manage.deleted', { count: await deleteSessions(session.id, chosen, key) }));
    goBack();
  }

  return (
    <SessionSheet
      session={session}
      title={t('manage.deleteQuestion')}
      icon="delete"
      hue="red"
      onClose={onClose}
      footer={
        <>
          <Notice kind="error" text={error} />
          <OnlineButton
            variant="danger"
            label={
              count ? t('manage.deleteCounted', { count }) : t(`manage.deleteConfirm.${scope}`)
            }
            busy={busy}
            onPress={() => run(scope)}
          />
          <Button variant="secondary" label={t('manage.keep')} disabled={busy} onPress={onClose} />
        </>
      }
    >
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <Text>
        {t(`manage.deleteEffect.${scope}`)} {scope === 'one' && !isCancelled(session) && told}
      </Text>
      <Notice kind="warning" text={t('manage.deleteIsFinal')} />
    </SessionSheet>
  );
}
