import type { EventEdit, EventInput, GymEvent } from '@inhopp/contract/events';
import { eventsApi } from '@/api/services/events';
import { withItem, withoutId } from '@/utils/lists';
import { defineResource } from './loader';

/** Those of all my gyms, which are few enough to hold at once. */
export const events = defineResource({ name: 'events', live: true, load: eventsApi.upcoming });

export const putEvent = (event: GymEvent): void => events.patch((held) => withItem(held, event));
export const dropEvent = (id: string): void => events.patch((held) => withoutId(held, id));

export const postEvent = (input: EventInput, idempotencyKey: string): Promise<void> =>
  eventsApi.post(input, idempotencyKey).then(putEvent);

export const editEvent = (id: string, edit: EventEdit): Promise<void> =>
  eventsApi.edit(id, edit).then(putEvent);

export async function deleteEvent(id: string): Promise<void> {
  await eventsApi.remove(id);
  dropEvent(id);
}
