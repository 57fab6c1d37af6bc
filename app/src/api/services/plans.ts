import type { AnswerOf, BodyOf } from '@inhopp/contract/calls';
import type {
  BankEntry,
  BankSearch,
  Plan,
  PlanEdit,
  SavedPlan,
  Substitute,
} from '@inhopp/contract/plans';
import { request } from '../client';

export const plansApi = {
  mine: (): Promise<Plan[]> => request('GET /plans'),
  read: (id: string): Promise<Plan> => request('GET /plans/:id', { params: { id } }),
  save: (id: string, body: PlanEdit, waitedMs: number): Promise<SavedPlan> =>
    request('PUT /plans/:id', { params: { id }, query: { waitedMs }, body, once: true }),
  remove: (id: string, baseUpdatedAt: string | undefined, waitedMs: number): Promise<void> =>
    request('DELETE /plans/:id', {
      params: { id },
      query: { baseUpdatedAt, waitedMs },
      once: true,
    }),
  substitutes: (id: string): Promise<Substitute[]> =>
    request('GET /plans/:id/substitutes', { params: { id } }),
  copy: (id: string, idempotencyKey: string): Promise<Plan> =>
    request('POST /plans/:id/copy', { params: { id }, idempotencyKey }),
  searchBank: (query: BankSearch): Promise<BankEntry[]> => request('GET /bank', { query }),
  attach: (
    sessionId: string,
    body: BodyOf<'PUT /sessions/:id/plan'>,
    waitedMs?: number,
  ): Promise<AnswerOf<'PUT /sessions/:id/plan'>> =>
    request('PUT /sessions/:id/plan', { params: { id: sessionId }, query: { waitedMs }, body }),
};
