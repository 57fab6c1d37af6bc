import type { CoachOverview } from '@inhopp/contract/coachPage';
import type { Availability } from '@inhopp/contract/planning';
import type { DateRange } from '@inhopp/contract/sessions';
import type { Cover, TimeAway } from '@inhopp/contract/swaps';
import { request } from '../client';

export const coachPageApi = {
  overview: (id: string): Promise<CoachOverview> =>
    request('GET /admin/coaches/:id/overview', { params: { id } }),
  previewLeave: ({ id, ...query }: DateRange & { id: string }): Promise<Cover[]> =>
    request('GET /admin/coaches/:id/time-away/preview', { params: { id }, query }),
  enterLeave: (id: string, body: DateRange, idempotencyKey: string): Promise<TimeAway> =>
    request('POST /admin/coaches/:id/time-away', { params: { id }, body, idempotencyKey }),
  changeLeave: (id: string, body: DateRange, idempotencyKey: string): Promise<TimeAway> =>
    request('PUT /admin/time-away/:id', { params: { id }, body, idempotencyKey }),
  endLeave: (id: string, idempotencyKey: string): Promise<void> =>
    request('DELETE /admin/time-away/:id', { params: { id }, idempotencyKey }),
  withdrawNeedless: (id: string, idempotencyKey: string): Promise<void> =>
    request('DELETE /admin/coaches/:id/needless-swaps', { params: { id }, idempotencyKey }),
  successors: (id: string): Promise<Availability> =>
    request('GET /sessions/:id/successors', { params: { id } }),
};
