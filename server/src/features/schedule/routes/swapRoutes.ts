import { sql } from '../../../platform/database/sql';
import { route, writeRoute, type Route } from '../../../platform/http/route';
import { found } from '../../../platform/problem';
import { laterGaps, upcomingGaps } from '../attention';
import { changeSchedule } from '../change';
import { candidatesFor, coverWhere } from '../cover';
import { openingsFor } from '../eligibility';
import { ledBy, sessionList } from '../records';
import { notStarted, requireSession } from '../storedSessions';
import { findSwap } from '../storedSwaps';
import { askEveryone, requestSwap, withdrawSwap } from '../swaps';
import { takeSession, takeSeveral } from '../take';
import { removeTimeAway, comingTimeAway, addTimeAway, ledDuring } from '../timeAway';
import { tradeChoices } from '../trades';
import { undoTakes } from '../undo';
import { saveUsualWeek, usualWeekOf } from '../usualWeek';
import { onSession, onSessions } from './onSession';

export const swapRoutes: Route[] = [
  writeRoute('POST /sessions/:id/take', (call) =>
    onSession(call, (change, session) =>
      takeSession(change, call.caller, session, call.body.swapId),
    ),
  ),
  writeRoute('DELETE /sessions/:id/take', (call) =>
    onSession(call, async (change, session) =>
      found((await undoTakes(change, [session])).find(({ id }) => id === session.id)),
    ),
  ),
  writeRoute('POST /me/openings/take', ({ tx, caller, body }) =>
    changeSchedule(tx, caller, (change) => takeSeveral(change, caller, body.sessionIds)),
  ),
  writeRoute('DELETE /me/openings/take', (call) => onSessions(call, undoTakes)),
  writeRoute('POST /sessions/:id/swap', async (call) => {
    const id = await onSession(call, (change, session) =>
      requestSwap(change, call.caller, session, call.body),
    );
    return found(await findSwap(call.tx, id));
  }),
  writeRoute('POST /sessions/:id/swap/open', async (call) =>
    found(await findSwap(call.tx, await onSession(call, askEveryone))),
  ),
  route('GET /sessions/:id/trades', ({ db, caller, params, query }) =>
    tradeChoices(db, caller, params.id, query.coachId),
  ),
  writeRoute('DELETE /sessions/:id/swap', (call) => onSession(call, withdrawSwap)),
  route('GET /sessions/:id/swap', async ({ db, caller, params }) =>
    findSwap(db, (await requireSession(db, caller, params.id)).swapId),
  ),
  route('GET /sessions/:id/candidates', ({ db, caller, params }) =>
    candidatesFor(db, caller, params.id),
  ),

  route('GET /me/openings', ({ db, caller, query }) =>
    openingsFor(db, caller, query.include === 'declined'),
  ),
  route('GET /me/swaps', ({ db, caller }) =>
    sessionList(db, sql`${ledBy(caller)} and ${notStarted} and s.swap_id is not null`),
  ),
  route('GET /admin/attention', ({ db, caller }) => upcomingGaps(db, caller)),
  route('GET /admin/attention/later', ({ db, caller, query }) => laterGaps(db, caller, query)),

  route('GET /me/usual-week', ({ db, caller }) => usualWeekOf(db, caller.id)),
  writeRoute('PUT /me/usual-week', ({ tx, caller, body }) =>
    changeSchedule(tx, caller, (change) => saveUsualWeek(change, caller, body)),
  ),

  route('GET /me/time-away', ({ db, caller }) => comingTimeAway(db, caller)),
  route('GET /me/time-away/preview', ({ db, caller, query }) =>
    coverWhere(db, caller, ledDuring(caller, query)),
  ),
  writeRoute('POST /me/time-away', ({ tx, caller, body }) =>
    changeSchedule(tx, caller, (change) => addTimeAway(change, caller, body)),
  ),
  writeRoute('DELETE /me/time-away/:id', ({ tx, caller, params, body }) =>
    changeSchedule(tx, caller, (change) =>
      removeTimeAway(change, caller, params.id, body.withdrawSwaps),
    ),
  ),
];
