import type { BodyOf } from '@inhopp/contract/calls';
import type { DateRange } from '@inhopp/contract/sessions';
import type { Cover, TimeAway } from '@inhopp/contract/swaps';
import type { UsualWeek } from '@inhopp/contract/usualWeek';
import { request } from '../client';

export const timeAwayApi = {
  usualWeek: (): Promise<UsualWeek> => request('GET /me/usual-week'),
  saveUsualWeek: (body: UsualWeek): Promise<UsualWeek> => request('PUT /me/usual-week', { body }),
  list: (): Promise<TimeAway[]> => request('GET /me/time-away'),
  preview: (query: DateRange): Promise<Cover[]> => request('GET /me/time-away/preview', { query }),
  add: (body: BodyOf<'POST /me/time-away'>, idempotencyKey: string): Promise<TimeAway> =>
    request('POST /me/time-away', { body, idempotencyKey }),
  end: (id: string, withdrawSwaps: boolean, idempotencyKey: string): Promise<void> =>
    request('DELETE /me/time-away/:id', {
      params: { id },
      body: { withdrawSwaps },
      idempotencyKey,
    }),
};
