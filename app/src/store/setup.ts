import type { BodyOf } from '@inhopp/contract/calls';
import { setupApi } from '@/api/services/setup';
import { defineResource } from './loader';
import { completeSignIn } from './signIn';

/** Has an error for a code that no longer works. */
export const setupCode = defineResource({
  name: 'setupCode',
  load: (code: string) => setupApi.check(code).then(() => code),
  stored: false,
});

export async function setUpChain(setup: BodyOf<'POST /setup'>): Promise<void> {
  await completeSignIn(await setupApi.complete(setup));
}

export const firstSteps = defineResource({ name: 'firstSteps', load: setupApi.firstSteps });
