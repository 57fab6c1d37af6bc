import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/features/frame';
import { useAction } from '@/hooks/forms/useAction';
import { useNow } from '@/hooks/time/useNow';
import { toast } from '@/store/feedback';
import { restoreSession } from '@/store/planning';
import { useRunsGym } from '@/store/signIn';
import { hasStarted, isCancelled } from '@/utils/sessionRules';
import { ActionBar } from './ActionBar';

/** What an admin can do with a session. */
export function AdminActions({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useRunsGym(session.gymId);
  const started = hasStarted(session, useNow());
  const restore = useAction(async () => {
    await restoreSession(session.id);
    toast.success(t('manage.restored'));
  });

  if (!isAdmin) return null;
  if (!isCancelled(session)) return <ActionBar session={session} started={started} />;
  if (started) return null;
  return (
    <OnlineButton
      variant="secondary"
      icon="undo"
      label={t('manage.restore')}
      busy={restore.busy}
      onPress={restore.run}
    />
  );
}
