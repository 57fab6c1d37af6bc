import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant, line, localDate, localTime, text } from './fields';
import { limits } from './limits';

const gymEventSchema = z
  .object({
    id,
    gymId: id,
    title: z.string(),
    start: instant,
    end: instant,
    place: z.string(),
    description: z.string(),
  })
  .meta({ id: 'Event' });
export type GymEvent = z.infer<typeof gymEventSchema>;

const place = line(0, limits.eventPlace);
const description = text(0, limits.eventDescription);

export const eventInputSchema = z.object({
  gymId: id,
  title: line(1, limits.eventTitle),
  date: localDate,
  startTime: localTime,
  endDate: localDate.optional().describe('Without it, the event ends on the day that it starts'),
  endTime: localTime,
  place: place.default(''),
  description: description.default(''),
});
export type EventInput = z.infer<typeof eventInputSchema>;

const eventEditSchema = eventInputSchema
  .extend({
    endDate: localDate.nullable().describe('Null for one day. Left out, it moves with `date`'),
    place,
    description,
  })
  .partial();
export type EventEdit = z.infer<typeof eventEditSchema>;

export const eventCalls = {
  'GET /events': {
    summary: "The events that have not ended, soonest first, at one or all of the caller's gyms",
    access: 'member',
    query: z.object({ gymId: id.optional() }),
    answer: z.array(gymEventSchema),
  },
  'POST /events': {
    summary: "Post an event. Its dates and times are the gym's local ones",
    access: 'admin',
    body: eventInputSchema,
    answer: gymEventSchema,
  },
  'PUT /events/:id': {
    summary: 'Replace an event',
    access: 'admin',
    body: eventInputSchema,
    answer: gymEventSchema,
  },
  'PATCH /events/:id': {
    summary: 'Change only the given fields of an event',
    access: 'admin',
    body: eventEditSchema,
    answer: gymEventSchema,
  },
  'DELETE /events/:id': { summary: 'Delete an event', access: 'admin' },
} as const satisfies CallTable;

export type GymEventChange =
  { type: 'event_changed'; event: GymEvent } | { type: 'event_removed'; id: string };
