import { requireGym } from '../../../platform/callers';
import { route, writeRoute, type Route } from '../../../platform/http/route';
import { afterLock } from '../../directory/chainLock';
import { addSessions, draftSessions } from '../add';
import { availabilityAfter, availabilityFor, roomsAt } from '../availability';
import { cancelSessions } from '../cancel';
import { changeSchedule } from '../change';
import { closedDaysAt } from '../closedDays';
import { closeDays, closedBy, reopenDays, reopenedBy } from '../closures';
import { editSessions } from '../edit';
import { draftEdit } from '../editDraft';
import { sessionList } from '../records';
import { deleteSessions } from '../remove';
import { previewRestoring, restorableInScope, restoreInScope } from '../restore';
import { idsOf, requireSession, sessionsInScope, sessionsWhere } from '../storedSessions';
import { onSession } from './onSession';

export const planningRoutes: Route[] = [
  writeRoute('POST /sessions', async ({ tx, caller, body }) => {
    const drafts = await afterLock(tx, caller.chainId, () => draftSessions(tx, caller, body));
    return changeSchedule(tx, caller, (change) =>
      addSessions(change, drafts, body.leaveClashesUnstaffed),
    );
  }),
  writeRoute('PATCH /sessions/:id', async ({ tx, caller, params, body }) => {
    const draft = await afterLock(tx, caller.chainId, () => draftEdit(tx, caller, params.id, body));
    return changeSchedule(tx, caller, (change) =>
      editSessions(change, draft, body.leaveClashesUnstaffed),
    );
  }),
  writeRoute('POST /sessions/:id/cancel', (call) =>
    onSession(call, async (change, session) =>
      cancelSessions(
        change,
        await sessionsInScope(call.tx, call.caller, session, call.body.scope),
        {
          cancelled: true,
          cancelReason: call.body.reason,
          gymClosed: false,
        },
      ),
    ),
  ),
  route('GET /sessions/:id/restore/preview', async ({ db, caller, params, query }) => {
    const session = await requireSession(db, caller, params.id);
    const { restorable } = await restorableInScope(db, caller, session, query.scope);
    return previewRestoring(db, caller, restorable);
  }),
  writeRoute('POST /sessions/:id/restore', (call) =>
    onSession(call, (change, session) => restoreInScope(change, call.caller, session, call.body)),
  ),
  route('GET /sessions/:id/following', async ({ db, caller, params }) => {
    const session = await requireSession(db, caller, params.id);
    return { ids: idsOf(await sessionsInScope(db, caller, session, 'following')) };
  }),
  writeRoute('DELETE /sessions/:id', (call) =>
    onSession(call, async (change, session) =>
      deleteSessions(change, await sessionsInScope(call.tx, call.caller, session, call.body.scope)),
    ),
  ),

  route('POST /admin/availability', async ({ db, caller, body }) =>
    availabilityFor(db, caller, await draftSessions(db, caller, body)),
  ),
  route('POST /sessions/:id/availability', ({ db, caller, params, body }) =>
    availabilityAfter(db, caller, params.id, body),
  ),
  route('GET /admin/gyms/:id/rooms', ({ db, caller, params }) => {
    requireGym(caller, params.id);
    return roomsAt(db, params.id);
  }),

  route('GET /admin/closures/preview', ({ db, caller, query }) =>
    sessionList(db, closedBy(caller, query)),
  ),
  writeRoute('POST /admin/closures', ({ tx, caller, body }) =>
    changeSchedule(tx, caller, (change) => closeDays(change, caller, body)),
  ),
  route('GET /admin/closures/reopening', async ({ db, caller, query }) =>
    previewRestoring(db, caller, await sessionsWhere(db, reopenedBy(caller, query))),
  ),
  writeRoute('DELETE /admin/closures', ({ tx, caller, body }) =>
    changeSchedule(tx, caller, (change) => reopenDays(change, caller, body)),
  ),
  route('GET /gyms/:id/closed-days', ({ db, caller, params }) => {
    requireGym(caller, params.id);
    return closedDaysAt(db, params.id);
  }),
];
