import type { User } from '@inhopp/contract/directory';
import { managesAccount, mayResendInvite, runsGym } from '@inhopp/contract/rights';
import type { Successor } from '@inhopp/contract/staff';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/common';
import { OnlineRow } from '@/components/features/frame/OnlineRow';
import { useAction } from '@/hooks/forms/useAction';
import { useConfirmedAction } from '@/hooks/forms/useConfirmedAction';
import { editCoach, removeInvite, removeTwoStep } from '@/store/coaches';
import { toast } from '@/store/feedback';
import { useMe } from '@/store/signIn';
import { LeavingSheet } from './LeavingSheet';
import { RenameSheet } from './RenameSheet';
import { useNewPassword } from './useNewPassword';

interface Props {
  coach: User;
  onRemoved: () => void;
}

/** What an admin can do to a colleague's whole account. Each takes effect at once. */
export function AccountActions({ coach, onRemoved }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, active, hasSignedIn } = coach;
  const me = useMe();
  const isShared = !managesAccount(me, coach);
  const mayResend = mayResendInvite(me, coach);
  const [renaming, setRenaming] = useState(false);
  const [leaving, setLeaving] = useState<'deactivate' | 'removeInvite'>();
  const row = { disabled: isShared, chevron: false };
  const instead = (action: 'newPassword' | 'twoStepOff' | 'deactivate'): string | undefined =>
    isShared ? t(`coaches.instead.${action}`) : undefined;
  const newPassword = useNewPassword();

  const twoStepOff = useConfirmedAction(
    () => ({
      title: t('coaches.twoStepOff.action'),
      text: t('coaches.twoStepOff.text', { name }),
      confirmLabel: t('coaches.twoStepOff.confirm'),
      danger: true,
    }),
    async () => {
      await removeTwoStep(id);
      toast.success(t('coaches.twoStepOff.done', { name }));
    },
  );

  async function deactivate(successors: Successor[]): Promise<void> {
    await editCoach(id, { active: false, successors });
    toast.success(t('coaches.deactivate.done', { name }));
    setLeaving(undefined);
  }

  const reactivation = useAction(async () => {
    await editCoach(id, { active: true });
    toast.success(t('coaches.reactivate.done', { name }));
  });

  async function remove(successors: Successor[]): Promise<void> {
    await removeInvite(id, successors);
    toast.success(t('coaches.removeInvite.done'));
    onRemoved();
  }

  return (
    <>
      <ListCard>
        <OnlineRow
          icon="edit"
          hue="blue"
          title={t('coaches.rename')}
          chevron={false}
          onPress={() => setRenaming(true)}
        />
        {active && !hasSignedIn && (
          <OnlineRow
            icon="mail"
            hue="blue"
            title={t('coaches.resend.action')}
            detail={
              !mayResend
                ? t('coaches.resend.adminElsewhere')
                : isShared
                  ? undefined
                  : t('coaches.resend.detail')
            }
            chevron={false}
            disabled={!mayResend}
            onPress={() => newPassword.ask(coach)}
          />
        )}
        {active && hasSignedIn && (
          <OnlineRow
            {...row}
            icon="key"
            hue="blue"
            title={t('coaches.newPassword.action')}
            detail={instead('newPassword')}
            onPress={() => newPassword.ask(coach)}
          />
        )}
        {active && coach.twoStep && (
          <OnlineRow
            {...row}
            icon="shield"
            hue="teal"
            title={t('coaches.twoStepOff.action')}
            detail={instead('twoStepOff')}
            busy={twoStepOff.busy}
            onPress={twoStepOff.run}
          />
        )}
        {active && hasSignedIn && (
          <OnlineRow
            {...row}
            icon="user-remove"
            hue="red"
            tone="red"
            title={t('coaches.deactivate.action')}
            detail={instead('deactivate')}
            onPress={() => setLeaving('deactivate')}
          />
        )}
        {!active && (
          <OnlineRow
            {...row}
            icon="user-check"
            hue="green"
            title={t('coaches.reactivate.action')}
            busy={reactivation.busy}
            onPress={reactivation.run}
          />
        )}
        {!hasSignedIn && (
          <OnlineRow
            icon="delete"
            hue="red"
            tone="red"
            title={t('coaches.removeInvite.action')}
            chevron={false}
            onPress={() => setLeaving('removeInvite')}
          />
        )}
      </ListCard>
      {renaming && (
        <RenameSheet
          icon="edit"
          hue="blue"
          title={t('coaches.rename')}
          name={name}
          onSave={(corrected) => editCoach(id, { name: corrected })}
          onClose={() => setRenaming(false)}
        />
      )}
      {leaving && (
        <LeavingSheet
          coachId={id}
          gymIds={coach.gymIds.filter((gymId) => runsGym(me, gymId))}
          title={t(`coaches.${leaving}.title`, { name })}
          {...(leaving === 'deactivate'
            ? {
                text: t('coaches.deactivate.text', { name }),
                confirmLabel: t('coaches.deactivate.action'),
                onConfirm: deactivate,
              }
            : {
                text: t(`coaches.removeInvite.${isShared ? 'shared' : 'text'}`),
                confirmLabel: t('common.remove'),
                onConfirm: remove,
              })}
          onClose={() => setLeaving(undefined)}
        />
      )}
      {newPassword.sheet}
    </>
  );
}
