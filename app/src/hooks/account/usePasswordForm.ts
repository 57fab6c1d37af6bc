import { passwordProofSchema } from '@inhopp/contract/account';
import { type Form, useForm } from '@/hooks/forms/useForm';

/** The form of an action that asks for the password and nothing else. */
export const usePasswordForm = (
  act: (password: string) => Promise<unknown>,
): Form<{ password: string }> =>
  useForm({
    schema: passwordProofSchema,
    initial: { password: '' },
    fieldOf: { wrong_password: 'password' },
    onSubmit: ({ password }) => act(password),
  });
