import type { BodyOf } from '@inhopp/contract/calls';
import { setupApi } from '@/api/services/setup';
import { onServerEvent } from '@/services/socket';
import { defineResource } from './loader';
import { onScheduleChange } from './sessions';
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

onServerEvent('person_changed', () => firstSteps.invalidate(() => !firstSteps.peek()?.hasCoaches));
onScheduleChange(() => firstSteps.invalidate(() => !firstSteps.peek()?.hasSessions));
