import type { EventInput, GymEvent } from '@inhopp/contract/events';
import { eventsApi } from '@/api/services/events';
import { withItem, withoutId } from '@/utils/lists';
import { defineResource } from './loader';

/** Those of all my gyms, which are few enough to hold at once. */
export const events = defineResource({ name: 'events', load: eventsApi.upcoming });

export const putEvent = (event: GymEvent): void => events.patch((held) => withItem(held, event));
export const dropEvent = (id: string): void => events.patch((held) => withoutId(held, id));

/** Without an id, posts a new one. */
export async function saveEvent(
  id: string | undefined,
  input: EventInput,
  idempotencyKey: string,
): Promise<void> {
  putEvent(await (id ? eventsApi.replace(id, input) : eventsApi.post(input, idempotencyKey)));
}

export async function deleteEvent(id: string): Promise<void> {
  await eventsApi.remove(id);
  dropEvent(id);
}
