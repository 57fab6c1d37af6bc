import type { CoachHours, HoursEntry, HoursQuery, Unsettled } from '@inhopp/contract/hours';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import { request } from '../client';
import { shareWorkbook } from '../shareWorkbook';

export const hoursApi = {
  team: (query: HoursQuery): Promise<CoachHours[]> => request('GET /admin/hours', { query }),
  ofCoach: ({ id, ...query }: HoursQuery & { id: string }): Promise<HoursEntry[]> =>
    request('GET /admin/coaches/:id/hours', { params: { id }, query }),
  mine: (query: DateRange): Promise<HoursEntry[]> => request('GET /me/hours', { query }),
  unsettled: (query: HoursQuery): Promise<Unsettled> =>
    request('GET /admin/hours/unsettled', { query }),
  settle: (id: string, coachId: string | null, idempotencyKey: string): Promise<Session> =>
    request('POST /sessions/:id/settle', { params: { id }, body: { coachId }, idempotencyKey }),
  share: (query: HoursQuery, fileName: string): Promise<void> =>
    shareWorkbook('GET /admin/hours.xlsx', query, fileName),
};
