import type { ComponentProps, ReactElement } from 'react';
import { ConfirmSheet } from '@/components/common';
import { CurrentPasswordField } from '@/components/features/account/CurrentPasswordField';
import { usePasswordForm } from '@/hooks/account/usePasswordForm';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  onConfirm: (password: string) => Promise<unknown>;
}

/** Confirms an action with the password. */
export function PasswordSheet({ onConfirm, ...sheet }: Props): ReactElement {
  const form = usePasswordForm(onConfirm);

  return (
    <ConfirmSheet {...sheet} busy={form.busy} error={form.error} onConfirm={form.submit}>
      <CurrentPasswordField {...form.field('password')} onSubmitEditing={form.submit} />
    </ConfirmSheet>
  );
}
