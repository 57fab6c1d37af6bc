import type { SignedIn } from '@inhopp/contract/auth';
import type { AnswerOf, BodyOf } from '@inhopp/contract/calls';
import { request } from '../client';

export const setupApi = {
  check: (code: string): Promise<void> =>
    request('POST /setup/check', { body: { code }, once: true }),
  complete: (body: BodyOf<'POST /setup'>): Promise<SignedIn> => request('POST /setup', { body }),
  firstSteps: (): Promise<AnswerOf<'GET /admin/first-steps'>> => request('GET /admin/first-steps'),
};
