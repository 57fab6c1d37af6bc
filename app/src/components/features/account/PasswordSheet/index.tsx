import type { ComponentProps, ReactElement } from 'react';
import { ConfirmSheet } from '@/components/common';
import { usePasswordProof } from '@/hooks/usePasswordProof';
import { CurrentPasswordField } from '../CurrentPasswordField';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  onConfirm: (password: string) => Promise<unknown>;
}

/** Confirms an action with the password. */
export function PasswordSheet({ onConfirm, ...sheet }: Props): ReactElement {
  const form = usePasswordProof(onConfirm);

  return (
    <ConfirmSheet {...sheet} busy={form.busy} error={form.error} onConfirm={form.submit}>
      <CurrentPasswordField {...form.field('password')} onSubmitEditing={form.submit} />
    </ConfirmSheet>
  );
}
