import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant, secret } from './fields';

export const calendarLinkSchema = z
  .object({
    gymId: id.nullable().describe('Null for my own sessions'),
    url: z.string().describe('A secret: whoever has it can read the calendar'),
    createdAt: instant,
  })
  .meta({ id: 'CalendarLink' });
export type CalendarLink = z.infer<typeof calendarLinkSchema>;

const whichSchema = z.object({
  gymId: id.nullish().describe('A gym that I run, in place of my own sessions'),
});

export const calendarCalls = {
  'GET /me/calendar-links': {
    summary: 'The calendar links that I have made',
    access: 'member',
    answer: z.array(calendarLinkSchema),
  },
  'POST /me/calendar-link': {
    summary: 'A link for a calendar app to subscribe to, the same until it is deleted',
    access: 'member',
    body: whichSchema,
    answer: calendarLinkSchema,
  },
  'DELETE /me/calendar-link': {
    summary: 'End a calendar link for everyone who has it',
    access: 'member',
    query: z.object({ gymId: id.optional() }),
    body: whichSchema,
  },
  'GET /calendar.ics': {
    summary: "A calendar link's sessions, from 30 days back to a year ahead. A dead link is 404",
    access: 'public',
    // In the query, since a fault is logged with its path.
    query: z.object({ token: secret }),
    download: 'text/calendar',
  },
} as const satisfies CallTable;
