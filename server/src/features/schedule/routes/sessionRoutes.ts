import { requireGym } from '../../../platform/callers';
import { ifChanged } from '../../../platform/http/ifChanged';
import { route, writeRoute, type Route } from '../../../platform/http/route';
import { digest } from '../../../platform/secrets';
import { historyOf } from '../history';
import {
  atGym,
  checkListSize,
  ledByOn,
  sessionDetail,
  sessionList,
  upcomingDetails,
} from '../records';
import { attachPlan } from '../sessionPlans';
import { requireSession } from '../storedSessions';
import { onSession } from './onSession';

export const sessionRoutes: Route[] = [
  route('GET /sessions', (call) => {
    const { db, caller, query } = call;
    if (query.gymId) requireGym(caller, query.gymId);
    // A coach's own list also changes when they join or leave a gym.
    const reader = digest([caller.id, ...caller.gymIds].join());
    return ifChanged(call, `${caller.scheduleVersion}.${reader}`, async () => {
      const wanted = query.gymId ? atGym(query.gymId, query) : ledByOn(caller, query);
      await checkListSize(db, query, wanted);
      return sessionList(db, wanted);
    });
  }),
  route('GET /sessions/:id', ({ db, caller, params }) => sessionDetail(db, caller, params.id)),
  route('GET /sessions/:id/history', async ({ db, caller, params }) =>
    historyOf(db, (await requireSession(db, caller, params.id)).id),
  ),
  route('GET /me/upcoming', ({ db, caller }) => upcomingDetails(db, caller)),
  writeRoute('PUT /sessions/:id/plan', async (call) => {
    const { tx, caller, params, body, query } = call;
    const keptDates = await onSession(call, (change, session) =>
      attachPlan(change, caller, session, { ...body, ...query }),
    );
    return { ...(await sessionDetail(tx, caller, params.id)), keptDates };
  }),
];
