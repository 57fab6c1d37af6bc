import type { SessionEdit } from '@inhopp/contract/planning';
import type { Scope } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text, TextLink } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { ExceptionChoice } from '@/components/features/planning/ExceptionChoice';
import { ScopeChoice } from '@/components/features/planning/ScopeChoice';
import { SessionSheet, type SessionSheetProps } from '@/components/features/planning/SessionSheet';
import { useWhoIsTold } from '@/components/features/planning/useWhoIsTold';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { toast } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { availability, editSessions } from '@/store/planning';
import { LeaveSheet } from '../../../TimeAway/LeaveSheet';
import { WhoIsAsked } from './WhoIsAsked';

/** The sick call: the session loses its coach, and those who could take it are told. */
export function TakeOffSheet({ session, onClose }: SessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = useDirectory().personName(session.coachId);
  const told = useWhoIsTold(session);
  const [scope, setScope] = useState<Scope>('one');
  const [includeExceptions, setIncludeExceptions] = useState(false);
  // Fixed when chosen, so that a take meanwhile cannot put the substitute on leave.
  const [awayId, setAwayId] = useState<string | null>(null);
  const { data: series } = useResource(
    availability,
    session.seriesId ? { id: session.id, edit: { coachId: null, scope: 'following' } } : null,
  );
  // The following weeks are not a substitute's to be taken off.
  const regularId = series?.regular?.coachId;
  const isSubstitute = !!regularId && regularId !== session.coachId;
  if (isSubstitute && scope !== 'one') setScope('one');
  const { run, busy, error } = useAction(takeOff, { inline: true });

  async function takeOff(edit: SessionEdit, key: string): Promise<void> {
    const { length: count } = await editSessions(session.id, edit, key);
    toast.success(t('manage.takenOff', { count }));
    onClose();
  }

  if (awayId) {
    const period = { from: session.date, to: session.date };
    return <LeaveSheet coachId={awayId} period={period} onClose={onClose} />;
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
            onPress={() =>
              run({ coachId: null, scope, ...(includeExceptions && { includeExceptions }) })
            }
          />
        </>
      }
    >
      {!isSubstitute && <ScopeChoice session={session} value={scope} onChange={setScope} />}
      <Text>
        {t(`manage.takeOffEffect.${scope}`)} {told}
      </Text>
      <TextLink
        icon="sun"
        label={t('coachPage.leave.longer')}
        onPress={() => setAwayId(session.coachId)}
      />
      {scope === 'one' ? (
        <WhoIsAsked session={session} />
      ) : (
        <ExceptionChoice
          exceptions={series?.exceptions}
          value={includeExceptions}
          onChange={setIncludeExceptions}
        />
      )}
    </SessionSheet>
  );
}
