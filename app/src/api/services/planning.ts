import type { BodyOf } from '@inhopp/contract/calls';
import type { Availability, Closure, NewSession, SessionEdit } from '@inhopp/contract/planning';
import type { Scope, Session } from '@inhopp/contract/sessions';
import type { Cover } from '@inhopp/contract/swaps';
import { request } from '../client';

/** Sessions about to be added, or an edit about to be made. */
export type Proposal =
  | { slot: BodyOf<'POST /admin/availability'> }
  | { id: string; edit: BodyOf<'POST /sessions/:id/availability'> };

export const planningApi = {
  add: (body: NewSession, idempotencyKey: string): Promise<Session[]> =>
    request('POST /sessions', { body, idempotencyKey }),
  edit: (id: string, body: SessionEdit, idempotencyKey: string): Promise<Session[]> =>
    request('PATCH /sessions/:id', { params: { id }, body, idempotencyKey }),
  cancel: (id: string, scope: Scope, idempotencyKey: string): Promise<Session[]> =>
    request('POST /sessions/:id/cancel', { params: { id }, body: { scope }, idempotencyKey }),
  restore: (id: string): Promise<Session> =>
    request('POST /sessions/:id/restore', { params: { id } }),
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
  close: (body: Closure, idempotencyKey: string): Promise<Session[]> =>
    request('POST /admin/closures', { body, idempotencyKey }),
  attention: (): Promise<Cover[]> => request('GET /admin/attention'),
};
