import type { User } from '@inhopp/contract/directory';
import type { CoachEdit, PasswordDelivery, Invite } from '@inhopp/contract/staff';
import { coachesApi } from '@/api/services/coaches';
import { withItem, withoutId } from '@/utils/lists';
import { putPerson } from './directory';
import { defineResource } from './loader';
import { putMe } from './signIn';

export const coaches = defineResource({ name: 'coaches', load: coachesApi.list });

export const coachStatuses = ['invited', 'active', 'deactivated'] as const;

export function statusOf({ active, hasSignedIn }: User): (typeof coachStatuses)[number] {
  if (!active) return 'deactivated';
  return hasSignedIn ? 'active' : 'invited';
}

function putCoach(coach: User): void {
  coaches.patch((held) => withItem(held, coach));
  putPerson(coach);
  putMe(coach);
}

function withCoachStored(handover: PasswordDelivery): PasswordDelivery {
  putCoach(handover.user);
  return handover;
}

export const inviteCoach = (invite: Invite, idempotencyKey: string): Promise<PasswordDelivery> =>
  coachesApi.invite(invite, idempotencyKey).then(withCoachStored);

export const renewPassword = (id: string, email?: string): Promise<PasswordDelivery> =>
  coachesApi.renewPassword(id, email).then(withCoachStored);

export const removeTwoStep = (id: string): Promise<void> =>
  coachesApi.removeTwoStep(id).then(putCoach);

export async function editCoach(id: string, edit: CoachEdit): Promise<void> {
  putCoach(await coachesApi.edit(id, edit));
  // Someone who has left all my gyms is no longer mine to list.
  if (edit.gymIds) coaches.invalidate();
}

export const countFutureSessions = async (id: string, gymIds: string[]): Promise<number> =>
  (await coachesApi.workload(id, gymIds)).futureSessions;

export const dropCoach = (id: string): void => coaches.patch((held) => withoutId(held, id));
