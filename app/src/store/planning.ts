import type { NewSession, SessionEdit } from '@inhopp/contract/planning';
import type { Scope, Session } from '@inhopp/contract/sessions';
import { type Cancelling, planningApi, type Restoring } from '@/api/services/planning';
import { cache } from '@/services/userStorage';
import { createUserStore } from './lifecycle';
import { defineResource } from './loader';
import { dropSessions, invalidateGym, putSessions } from './sessions/sync';

export type { Proposal } from '@/api/services/planning';

interface PlanningDefaults {
  /** The gym that was last chosen. */
  gymId?: string;
  /** Where the last series ended. The next one most likely belongs to the same term. */
  termEnd?: string;
}

export const defaultsKey = 'planningHabits';

export const usePlanningDefaults = createUserStore(
  () => cache.read<PlanningDefaults>(defaultsKey) ?? {},
);

export function setPlanningDefaults(changes: PlanningDefaults): void {
  usePlanningDefaults.setState(changes);
  cache.write(defaultsKey, usePlanningDefaults.getState());
}

export const availability = defineResource({
  name: 'availability',
  stored: false,
  load: planningApi.availability,
});

/** By gym, most used first. */
export const rooms = defineResource({ name: 'rooms', load: planningApi.rooms });

export const restorable = defineResource({
  name: 'restorable',
  stored: false,
  load: planningApi.previewRestoring,
});

/** A session and the rest of its series, cancelled weeks included. */
export const followingSessions = defineResource({
  name: 'followingSessions',
  stored: false,
  load: planningApi.following,
});

function show(sessions: Session[]): Session[] {
  putSessions(sessions);
  return sessions;
}

export async function addSessions(input: NewSession, key: string): Promise<Session[]> {
  const added = show(await planningApi.add(input, key));
  if (input.repeatUntil) setPlanningDefaults({ termEnd: input.repeatUntil });
  return added;
}

export const editSessions = (id: string, edit: SessionEdit, key: string): Promise<Session[]> =>
  planningApi.edit(id, edit, key).then(show);

export const cancelSessions = (id: string, how: Cancelling, key: string): Promise<Session[]> =>
  planningApi.cancel(id, how, key).then(show);

export async function restoreSessions(id: string, how: Restoring, key: string): Promise<void> {
  const session = await planningApi.restore(id, how, key);
  putSessions([session]);
  // The answer does not carry the following ones, and the socket that would may be down.
  if (how.scope === 'following') invalidateGym(session.gymId);
}

/** Returns how many were deleted. */
export async function deleteSessions(id: string, scope: Scope, key: string): Promise<number> {
  const { ids } = await planningApi.remove(id, scope, key);
  dropSessions(ids);
  return ids.length;
}
