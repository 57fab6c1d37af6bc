import { requireGym } from '../../../platform/callers';
import { route, writeRoute, type Route } from '../../../platform/http/route';
import { addSessions, draftSessions } from '../add';
import { availabilityFor, roomsAt } from '../availability';
import { cancelSessions, closedBy, restoreSession } from '../cancel';
import { changeSchedule } from '../change';
import { editSessions } from '../edit';
import { draftEdit } from '../editDraft';
import { sessionList } from '../records';
import { standingAfter } from '../save';
import { sessionsInScope, sessionsWhere } from '../storedSessions';
import { onSession } from './onSession';

export const planningRoutes: Route[] = [
  writeRoute('POST /sessions', ({ tx, caller, body }) =>
    changeSchedule(tx, caller, async (change) =>
      addSessions(change, await draftSessions(tx, caller, body), body.leaveClashesUnstaffed),
    ),
  ),
  writeRoute('PATCH /sessions/:id', ({ tx, caller, params, body }) =>
    changeSchedule(tx, caller, (change) => editSessions(change, caller, params.id, body)),
  ),
  writeRoute('POST /sessions/:id/cancel', (call) =>
    onSession(call, async (change, session) =>
      cancelSessions(change, await sessionsInScope(call.tx, call.caller, session, call.body.scope)),
    ),
  ),
  writeRoute('POST /sessions/:id/restore', (call) => onSession(call, restoreSession)),

  route('POST /admin/availability', async ({ db, caller, body }) =>
    availabilityFor(db, caller, await draftSessions(db, caller, body)),
  ),
  route('POST /sessions/:id/availability', async ({ db, caller, params, body }) => {
    const { edits, additions } = await draftEdit(db, caller, params.id, body);
    return availabilityFor(db, caller, [...standingAfter(edits), ...additions]);
  }),
  route('GET /admin/gyms/:id/rooms', ({ db, caller, params }) => {
    requireGym(caller, params.id);
    return roomsAt(db, params.id);
  }),

  route('GET /admin/closures/preview', ({ db, caller, query }) =>
    sessionList(db, closedBy(caller, query)),
  ),
  writeRoute('POST /admin/closures', ({ tx, caller, body }) =>
    changeSchedule(tx, caller, async (change) =>
      cancelSessions(change, await sessionsWhere(tx, closedBy(caller, body))),
    ),
  ),
];
