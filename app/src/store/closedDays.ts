import type { Session } from '@inhopp/contract/sessions';
import { type Closing, planningApi, type Reopening } from '@/api/services/planning';
import { createUserStore } from './lifecycle';
import { defineResource } from './loader';
import { availability, restorable } from './planning';
import { putSessions } from './sessions';

export type { Closing };

/** By gym. */
export const closedDays = defineResource({
  name: 'closedDays',
  live: true,
  load: planningApi.closedDays,
});

export const closurePreview = defineResource({
  name: 'closurePreview',
  stored: false,
  load: planningApi.previewClosure,
});

export function invalidateClosedDays(gymId: string): void {
  closedDays.invalidate((id) => id === gymId);
  availability.invalidate();
  restorable.invalidate();
}

const blank = { gymId: '', from: '', to: '', reason: '' };
const lastClosing = createUserStore<Closing>(() => blank);

/** A holiday usually closes every gym, so the next gym is offered the days just closed. */
export function likelyClosure(gymId: string): Closing {
  const last = lastClosing.getState();
  return { ...(last.gymId === gymId ? blank : last), gymId };
}

function show(gymId: string, sessions: Session[]): Session[] {
  putSessions(sessions);
  invalidateClosedDays(gymId);
  return sessions;
}

export async function closeDays(closing: Closing, key: string): Promise<Session[]> {
  const cancelled = show(closing.gymId, await planningApi.close(closing, key));
  lastClosing.setState(closing);
  return cancelled;
}

export const reopenDays = async (days: Reopening, key: string): Promise<Session[]> =>
  show(days.gymId, await planningApi.reopen(days, key));
