import type { BodyOf } from '@inhopp/contract/calls';
import type { BankEntry, BankSearch, Plan, PlanEdit, SavedPlan } from '@inhopp/contract/plans';
import type { SessionDetail } from '@inhopp/contract/sessions';
import { request } from '../client';

export const plansApi = {
  mine: (): Promise<Plan[]> => request('GET /plans'),
  read: (id: string): Promise<Plan> => request('GET /plans/:id', { params: { id } }),
  save: (id: string, body: PlanEdit): Promise<SavedPlan> =>
    request('PUT /plans/:id', { params: { id }, body, once: true }),
  remove: (id: string, baseUpdatedAt?: string): Promise<void> =>
    request('DELETE /plans/:id', { params: { id }, query: { baseUpdatedAt }, once: true }),
  copy: (id: string, idempotencyKey: string): Promise<Plan> =>
    request('POST /plans/:id/copy', { params: { id }, idempotencyKey }),
  searchBank: (query: BankSearch): Promise<BankEntry[]> => request('GET /bank', { query }),
  attach: (sessionId: string, body: BodyOf<'PUT /sessions/:id/plan'>): Promise<SessionDetail> =>
    request('PUT /sessions/:id/plan', { params: { id: sessionId }, body }),
};
