import type { EventEdit, EventInput, GymEvent } from '@inhopp/contract/events';
import { request } from '../client';

export const eventsApi = {
  upcoming: (): Promise<GymEvent[]> => request('GET /events', { query: {} }),
  post: (body: EventInput, idempotencyKey: string): Promise<GymEvent> =>
    request('POST /events', { body, idempotencyKey }),
  edit: (id: string, body: EventEdit): Promise<GymEvent> =>
    request('PATCH /events/:id', { params: { id }, body }),
  remove: (id: string): Promise<void> => request('DELETE /events/:id', { params: { id } }),
};
