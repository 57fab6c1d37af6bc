import type { Closure, NewSession, SessionEdit } from '@inhopp/contract/planning';
import type { Scope, Session } from '@inhopp/contract/sessions';
import { planningApi } from '@/api/services/planning';
import { cache } from '@/services/userStorage';
import { createUserStore } from './lifecycle';
import { defineResource } from './loader';
import { putSessions } from './sessions';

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

export function setPlanningDefaults(habit: PlanningDefaults): void {
  usePlanningDefaults.setState(habit);
  cache.write(defaultsKey, usePlanningDefaults.getState());
}

export const availability = defineResource({
  name: 'availability',
  stored: false,
  load: planningApi.availability,
});

/** By gym, most used first. */
export const rooms = defineResource({ name: 'rooms', load: planningApi.rooms });

export const closurePreview = defineResource({
  name: 'closurePreview',
  stored: false,
  load: planningApi.previewClosure,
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

export const cancelSessions = (id: string, scope: Scope, key: string): Promise<Session[]> =>
  planningApi.cancel(id, scope, key).then(show);

const lastClosure = createUserStore<Closure>(() => ({ gymId: '', from: '', to: '' }));

/** A holiday usually closes every gym, so the next gym is offered the days just closed. */
export function likelyClosure(gymId: string): Closure {
  const last = lastClosure.getState();
  return last.gymId === gymId ? { gymId, from: '', to: '' } : { ...last, gymId };
}

export async function closeDays(closure: Closure, key: string): Promise<Session[]> {
  const cancelled = show(await planningApi.close(closure, key));
  lastClosure.setState(closure);
  return cancelled;
}

export async function restoreSession(id: string): Promise<void> {
  show([await planningApi.restore(id)]);
}
