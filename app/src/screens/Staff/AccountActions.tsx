import type { User } from '@inhopp/contract/directory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/common';
import { OnlineRow } from '@/components/features/frame/OnlineRow';
import { useAction } from '@/hooks/forms/useAction';
import { countFutureSessions, editCoach, removeTwoStep } from '@/store/coaches';
import { confirm, toast } from '@/store/feedback';
import { useNewPassword } from './useNewPassword';
import { useOtherGyms } from './useOtherGyms';

/** What an admin can do to a colleague's whole account. Each takes effect at once. */
export function AccountActions({ coach }: { coach: User }): ReactElement {
  const { t } = useTranslation();
  const { id, name, active } = coach;
  const row = { disabled: useOtherGyms(coach.gymIds).length > 0, chevron: false };
  const newPassword = useNewPassword();

  const twoStepOff = useAction(async () => {
    const confirmed = await confirm({
      title: t('coaches.twoStepOff.action'),
      text: t('coaches.twoStepOff.text', { name }),
      confirmLabel: t('coaches.twoStepOff.confirm'),
      danger: true,
    });
    if (!confirmed) return;
    await removeTwoStep(id);
    toast.success(t('coaches.twoStepOff.done', { name }));
  });

  const deactivation = useAction(async () => {
    const count = await countFutureSessions(id, coach.gymIds);
    const confirmed = await confirm({
      title: t('coaches.deactivate.title', { name }),
      text: `${t('coaches.deactivate.text', { name })} ${t('coaches.sessionsFreed', { count })}`,
      confirmLabel: t('coaches.deactivate.action'),
      danger: true,
    });
    if (!confirmed) return;
    await editCoach(id, { active: false });
    toast.success(t('coaches.deactivate.done', { name }));
  });

  const reactivation = useAction(async () => {
    await editCoach(id, { active: true });
    toast.success(t('coaches.reactivate.done', { name }));
  });

  return (
    <>
      <ListCard>
        {active && (
          <OnlineRow
            {...row}
            icon="key"
            hue="blue"
            title={t(coach.hasSignedIn ? 'coaches.newPassword.action' : 'coaches.resend.action')}
            detail={coach.hasSignedIn ? undefined : t('coaches.resend.detail')}
            onPress={() => newPassword.ask(coach)}
          />
        )}
        {active && coach.twoStep && (
          <OnlineRow
            {...row}
            icon="shield"
            hue="teal"
            title={t('coaches.twoStepOff.action')}
            busy={twoStepOff.busy}
            onPress={twoStepOff.run}
          />
        )}
        {active ? (
          <OnlineRow
            {...row}
            icon="user-remove"
            hue="red"
            tone="red"
            title={t('coaches.deactivate.action')}
            busy={deactivation.busy}
            onPress={deactivation.run}
          />
        ) : (
          <OnlineRow
            {...row}
            icon="user-check"
            hue="green"
            title={t('coaches.reactivate.action')}
            busy={reactivation.busy}
            onPress={reactivation.run}
          />
        )}
      </ListCard>
      {newPassword.sheet}
    </>
  );
}
