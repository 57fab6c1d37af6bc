import { asAdmin, requireGym } from '../../platform/callers';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { calendarFeed } from './feed';
import { endLink, linksOf, makeLink } from './links';

export const calendar: Feature = {
  routes: [
    route('GET /me/calendar-links', (context) => linksOf(context, context.caller)),

    route('POST /me/calendar-link', async ({ caller, body: { gymId = null }, ...services }) => {
      if (gymId) requireGym(asAdmin(caller), gymId);
      return makeLink(services, caller, gymId);
    }),

    route('DELETE /me/calendar-link', ({ db, caller, body, query }) => {
      const gymId = body.gymId ?? query.gymId ?? null;
      if (gymId) requireGym(caller, gymId);
      return endLink(db, caller.id, gymId);
    }),

    route('GET /calendar.ics', (context) => calendarFeed(context, context.query.token)),
  ],
};
