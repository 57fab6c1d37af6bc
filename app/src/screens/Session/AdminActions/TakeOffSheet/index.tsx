import type { Scope } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { ScopeChoice } from '@/components/features/planning/ScopeChoice';
import { SessionSheet, type SessionSheetProps } from '@/components/features/planning/SessionSheet';
import { useWhoIsTold } from '@/components/features/planning/useWhoIsTold';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { editSessions } from '@/store/planning';
import { WhoIsAsked } from './WhoIsAsked';

/** The sick call: the session loses its coach, and those who could take it are told. */
export function TakeOffSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = useDirectory().personName(session.coachId);
  const told = useWhoIsTold(session);
  const [scope, setScope] = useState<Scope>('one');
  const { run, busy, error } = useAction(takeOff, { inline: true });

  async function takeOff(chosen: Scope, key: string): Promise<void> {
    const { length: count } = await editSessions(session.id, { coachId: null, scope: chosen }, key);
    toast.success(t('manage.takenOff', { count }));
    onClose();
  }

  return (
    <SessionSheet
      session={session}
      title={t('manage.takeOffQuestion', { name })}
      icon="user-remove"
      hue="orange"
      onClose={onClose}
      footer={
        <>
          <Notice kind="error" text={error} />
          <OnlineButton
            variant="danger"
            label={t('manage.takeOffNamed', { name })}
            busy={busy}
            onPress={() => run(scope)}
          />
        </>
      }
    >
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <Text>
        {t(`manage.takeOffEffect.${scope}`)} {told}
      </Text>
      {scope === 'one' && <WhoIsAsked session={session} />}
    </SessionSheet>
  );
}
