import type { BodyOf } from '@inhopp/contract/calls';
import type {
  Availability,
  ClosedDay,
  Closure,
  NewSession,
  Restorable,
  SessionEdit,
} from '@inhopp/contract/planning';
import type { Scope, Session } from '@inhopp/contract/sessions';
import type { Cover, LaterGaps, LaterGapsPage } from '@inhopp/contract/swaps';
import { request } from '../client';

/** Sessions about to be added, or an edit about to be made. */
export type Proposal =
  | { slot: BodyOf<'POST /admin/availability'> }
  | { id: string; edit: BodyOf<'POST /sessions/:id/availability'> };

export type Cancelling = BodyOf<'POST /sessions/:id/cancel'>;
export type Restoring = BodyOf<'POST /sessions/:id/restore'>;
export type Closing = Closure & { reason: string };
export type Reopening = Closure & { withCoach: boolean };

export const planningApi = {
  add: (body: NewSession, idempotencyKey: string): Promise<Session[]> =>
    request('POST /sessions', { body, idempotencyKey }),
  edit: (id: string, body: SessionEdit, idempotencyKey: string): Promise<Session[]> =>
    request('PATCH /sessions/:id', { params: { id }, body, idempotencyKey }),
  cancel: (id: string, body: Cancelling, idempotencyKey: string): Promise<Session[]> =>
    request('POST /sessions/:id/cancel', { params: { id }, body, idempotencyKey }),
  restore: (id: string, body: Restoring, idempotencyKey: string): Promise<Session> =>
    request('POST /sessions/:id/restore', { params: { id }, body, idempotencyKey }),
  /** What restoring a session, or reopening days, would bring back. */
  previewRestoring: (what: { id: string; scope: Scope } | Closure): Promise<Restorable[]> =>
    'id' in what
      ? request('GET /sessions/:id/restore/preview', {
          params: { id: what.id },
          query: { scope: what.scope },
        })
      : request('GET /admin/closures/reopening', { query: what }),
  following: (id: string): Promise<{ ids: string[] }> =>
    request('GET /sessions/:id/following', { params: { id } }),
  remove: (id: string, scope: Scope, idempotencyKey: string): Promise<{ ids: string[] }> =>
    request('DELETE /sessions/:id', { params: { id }, body: { scope }, idempotencyKey }),
  availability: (proposal: Proposal): Promise<Availability> =>
    'slot' in proposal
      ? request('POST /admin/availability', { body: proposal.slot, once: true })
      : request('POST /sessions/:id/availability', {
          params: { id: proposal.id },
          body: proposal.edit,
          once: true,
        }),
  rooms: (gymId: string): Promise<string[]> =>
    request('GET /admin/gyms/:id/rooms', { params: { id: gymId } }),
  previewClosure: (query: Closure): Promise<Session[]> =>
    request('GET /admin/closures/preview', { query }),
  close: (body: Closing, idempotencyKey: string): Promise<Session[]> =>
    request('POST /admin/closures', { body, idempotencyKey }),
  reopen: (body: Reopening, idempotencyKey: string): Promise<Session[]> =>
    request('DELETE /admin/closures', { body, idempotencyKey }),
  closedDays: (gymId: string): Promise<ClosedDay[]> =>
    request('GET /gyms/:id/closed-days', { params: { id: gymId } }),
  attention: (): Promise<Cover[]> => request('GET /admin/attention'),
  laterGaps: (query: LaterGapsPage): Promise<LaterGaps[]> =>
    request('GET /admin/attention/later', { query }),
};
