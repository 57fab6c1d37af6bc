import { requireGym } from '../../platform/callers';
import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { deleteEvent, editEvent, postEvent, upcomingEvents } from './events';

export const events: Feature = {
  routes: [
    route('GET /events', ({ db, caller, query: { gymId } }) => {
      if (gymId) requireGym(caller, gymId);
      return upcomingEvents(db, gymId ? [gymId] : caller.gymIds);
    }),

    writeRoute('POST /events', ({ tx, caller, body }) => postEvent(tx, caller, body)),

    writeRoute('PUT /events/:id', ({ tx, caller, params, body }) =>
      editEvent(tx, caller, params.id, { endDate: null, ...body }),
    ),

    writeRoute('PATCH /events/:id', ({ tx, caller, params, body }) =>
      editEvent(tx, caller, params.id, body),
    ),

    writeRoute('DELETE /events/:id', ({ tx, caller, params }) =>
      deleteEvent(tx, caller, params.id),
    ),
  ],
};
