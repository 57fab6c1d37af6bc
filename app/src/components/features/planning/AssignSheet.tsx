import type { SessionEdit } from '@inhopp/contract/planning';
import type { Scope } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Notice } from '@/components/common';
import { OnlineButton } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAction } from '@/hooks/forms/useAction';
import { useAvailability } from '@/hooks/planning/useAvailability';
import { isRefusal } from '@/store/failures';
import { toast } from '@/store/feedback';
import { editSessions } from '@/store/planning';
import { CoachNotice } from './CoachNotice';
import { CoachPicker } from './CoachPicker';
import { ExceptionChoice } from './ExceptionChoice';
import { ScopeChoice } from './ScopeChoice';
import { SessionSheet, type SessionSheetProps } from './SessionSheet';
import { useWhoIsTold } from './useWhoIsTold';

interface Props extends SessionSheetProps {
  /** Chosen from the start. */
  suggestedId?: string;
  suggestedScope?: Scope;
}

interface Choice {
  coachId: string | null;
  scope: Scope;
  includeExceptions?: boolean;
}

export function AssignSheet({
  session,
  suggestedId,
  suggestedScope = 'one',
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const [choice, setChoice] = useState<Choice>({
    coachId: suggestedId ?? null,
    scope: suggestedScope,
  });
  const { scope } = choice;
  // This session's coach is still a choice for the following ones.
  const replaced = scope === 'one' ? session.coachId : null;
  const coachId = choice.coachId === replaced ? null : choice.coachId;
  const name = personName(coachId);
  const availability = useAvailability({
    id: session.id,
    edit: scope === 'following' && coachId ? choice : { scope },
  });
  const told = useWhoIsTold(session, coachId);
  const { run, clear, busy, error, failure } = useAction(assign, { inline: true });

  async function assign(edit: SessionEdit, key: string): Promise<void> {
    const changed = await editSessions(session.id, edit, key);
    const count = changed.filter((each) => each.coachId === coachId).length;
    toast.success(t('manage.assigned', { name, count }));
    onClose();
  }

  function choose(change: Partial<Choice>): void {
    setChoice({ ...choice, ...change });
    clear();
  }

  const assignWhereFree = (): void => void run({ ...choice, leaveClashesUnstaffed: true });

  return (
    <SessionSheet
      tall
      session={session}
      title={t(session.coachId ? 'manage.changeCoach' : 'manage.assignCoach')}
      icon="user-check"
      hue="blue"
      onClose={onClose}
      footer={
        <>
          <CoachNotice
            subject={session}
            fit={availability.fitOf(coachId)}
            failure={failure}
            onLeaveUnstaffed={scope === 'following' ? assignWhereFree : undefined}
          />
          {!!error && !isRefusal(failure, 'overlap') && <Notice kind="error" text={error} />}
          {scope === 'following' && (
            <ExceptionChoice
              exceptions={availability.current?.exceptions}
              value={!!choice.includeExceptions}
              onChange={(includeExceptions) => choose({ includeExceptions })}
            />
          )}
          {!!coachId && !error && (
            <Caption>{scope === 'one' ? told : t('manage.eachTold')}</Caption>
          )}
          <OnlineButton
            label={coachId ? t('manage.assign', { name }) : t('manage.chooseCoach')}
            disabled={!coachId}
            busy={busy}
            onPress={() => run(choice)}
          />
        </>
      }
    >
      <ScopeChoice session={session} value={scope} onChange={(next) => choose({ scope: next })} />
      <CoachPicker
        subject={session}
        availability={availability}
        except={replaced}
        value={coachId}
        onChange={(id) => choose({ coachId: id })}
      />
    </SessionSheet>
  );
}
