import type { User } from '@inhopp/contract/directory';
import type { PasswordDelivery } from '@inhopp/contract/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/common';
import { useAction } from '@/hooks/forms/useAction';
import { renewPassword } from '@/store/coaches';
import { HandoverSheet } from './HandoverSheet';
import { ResendSheet } from './ResendSheet';

/** Resends an invite or replaces a password. The caller draws `sheet`: the question, then the result. */
export function useNewPassword(): { ask: (coach: User) => void; sheet: ReactNode } {
  const { t } = useTranslation();
  const [coach, ask] = useState<User>();
  const [handover, setHandover] = useState<PasswordDelivery>();
  const renewal = useAction(async (id: string) => setHandover(await renewPassword(id)), {
    inline: true,
  });

  function close(): void {
    ask(undefined);
    setHandover(undefined);
    renewal.clear();
  }

  if (handover) return { ask, sheet: <HandoverSheet handover={handover} onClose={close} /> };
  if (coach && !coach.hasSignedIn)
    return { ask, sheet: <ResendSheet coach={coach} onSent={setHandover} onClose={close} /> };
  const sheet = coach && (
    <ConfirmSheet
      icon="key"
      title={t('coaches.newPassword.action')}
      text={t('coaches.newPassword.text', { name: coach.name })}
      confirmLabel={t('coaches.newPassword.confirm')}
      busy={renewal.busy}
      error={renewal.error}
      onConfirm={() => renewal.run(coach.id)}
      onClose={close}
    />
  );
  return { ask, sheet };
}
