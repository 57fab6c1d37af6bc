import type { PasswordReset } from '@inhopp/contract/auth';
import { signInCodesApi } from '@/api/services/signInCodes';
import { createUserStore } from './lifecycle';
import { defineResource } from './loader';
import { completeSignIn, useSignIn } from './signIn';

/** Shared by the screens before sign-in. As a route's param it would end up in the address bar. */
export const useTypedEmail = createUserStore(() => ({ email: '' }));
export const setTypedEmail = (email: string): void => useTypedEmail.setState({ email });

export const aboutServer = defineResource({
  name: 'about',
  load: signInCodesApi.about,
  stored: false,
});

export const { mailCode: mailSignInCode, forgot: mailResetCode } = signInCodesApi;

export async function signInWithCode(challenge: string, code: string): Promise<void> {
  await completeSignIn(await signInCodesApi.verify(challenge, code));
}

export async function resetPassword(reset: PasswordReset): Promise<'signedIn' | 'codeRequired'> {
  const answer = await signInCodesApi.reset({
    ...reset,
    language: useSignIn.getState().chosenLanguage,
  });
  if ('codeRequired' in answer) return 'codeRequired';
  await completeSignIn(answer);
  return 'signedIn';
}
