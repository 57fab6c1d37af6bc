import type { User } from '@inhopp/contract/directory';
import { mayResendInvite } from '@inhopp/contract/rights';
import type {
  CoachEdit,
  Invite,
  PasswordDelivery,
  PasswordRenewal,
  Successor,
} from '@inhopp/contract/staff';
import { coachesApi } from '@/api/services/coaches';
import { withoutId } from '@/utils/lists';
import { putPerson } from './directory';
import { defineResource } from './loader';
import { putMe } from './signIn';

export const coaches = defineResource({ name: 'coaches', load: coachesApi.list });

export const coachStatuses = ['invited', 'active', 'deactivated'] as const;

export function statusOf({ active, hasSignedIn }: User): (typeof coachStatuses)[number] {
  if (!active) return 'deactivated';
  return hasSignedIn ? 'active' : 'invited';
}

export const canResend = (me: User, coach: User): boolean =>
  statusOf(coach) === 'invited' && mayResendInvite(me, coach);

function putCoach(coach: User): void {
  coaches.patch((held) => held.map((row) => (row.id === coach.id ? { ...row, ...coach } : row)));
  // The list says more than a write's answer does, and whether the coach is still mine to list.
  coaches.invalidate();
  putPerson(coach);
  putMe(coach);
}

function withCoachStored(handover: PasswordDelivery): PasswordDelivery {
  putCoach(handover.user);
  return handover;
}

export const inviteCoach = (invite: Invite, idempotencyKey: string): Promise<PasswordDelivery> =>
  coachesApi.invite(invite, idempotencyKey).then(withCoachStored);

export const renewPassword = (
  id: string,
  renewal: PasswordRenewal = {},
): Promise<PasswordDelivery> => coachesApi.renewPassword(id, renewal).then(withCoachStored);

export const removeTwoStep = (id: string): Promise<void> =>
  coachesApi.removeTwoStep(id).then(putCoach);

export async function editCoach(id: string, edit: CoachEdit): Promise<void> {
  putCoach(await coachesApi.edit(id, edit));
}

export const dropCoach = (id: string): void => coaches.patch((held) => withoutId(held, id));

export async function removeInvite(id: string, successors: Successor[]): Promise<void> {
  await coachesApi.removeInvite(id, successors);
  dropCoach(id);
}
