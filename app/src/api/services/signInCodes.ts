import type { PasswordReset, SignedIn } from '@inhopp/contract/auth';
import type { AnswerOf } from '@inhopp/contract/calls';
import { request } from '../client';

export const signInCodesApi = {
  about: (): Promise<AnswerOf<'GET /about'>> => request('GET /about'),
  verify: (challenge: string, code: string): Promise<SignedIn> =>
    request('POST /auth/verify', { body: { challenge, code } }),
  mailCode: (challenge: string): Promise<void> =>
    request('POST /auth/mail-code', { body: { challenge } }),
  forgot: (email: string): Promise<void> => request('POST /auth/forgot', { body: { email } }),
  reset: (body: PasswordReset): Promise<AnswerOf<'POST /auth/reset'>> =>
    request('POST /auth/reset', { body }),
};
