import { allNamed } from '../../platform/database/atOnce';
import { requireGym, type Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { route, writeRoute, type Route } from '../../platform/http/route';
import { found } from '../../platform/problem';
import { changeSchedule } from '../schedule/change';
import { coverWhere } from '../schedule/cover';
import { withdrawNeedless } from '../schedule/leaveRequests';
import { countFutureSessions } from '../schedule/people';
import { atAdminsGyms, endLeave, enterLeave, type Parties } from '../schedule/sickLeave';
import { successorsFor } from '../schedule/succession';
import { ledDuring, type Leave } from '../schedule/timeAway';
import { seriesLedBy } from '../schedule/weeklyClasses';
import { overviewOf } from './coachOverview';
import { findCoach, lockAsAdmin } from './permissions';

/** What coaches have entered themselves is theirs alone to change. */
async function findLeave(tx: Transaction, caller: Member, id: string): Promise<[Parties, Leave]> {
  const admin = await lockAsAdmin(tx, caller);
  const { userId, ...leave } = found(
    await tx.optional<Leave & { userId: string }>(sql`
      select id, user_id, first_day as from, last_day as to from time_away
      where id = ${id} and by_admin`),
  );
  return [{ admin, coach: await findCoach(tx, admin, userId) }, leave];
}

export const coachPageRoutes: Route[] = [
  route('GET /admin/coaches/:id/overview', async ({ db, caller, params }) =>
    overviewOf(db, { admin: caller, coach: await findCoach(db, caller, params.id) }),
  ),

  route('GET /admin/coaches/:id/time-away/preview', async ({ db, caller, params, query }) => {
    const coach = await findCoach(db, caller, params.id);
    return coverWhere(db, caller, ledDuring(atAdminsGyms({ admin: caller, coach }), query));
  }),

  writeRoute('POST /admin/coaches/:id/time-away', async ({ tx, caller, params, body }) => {
    const admin = await lockAsAdmin(tx, caller);
    const coach = await findCoach(tx, admin, params.id);
    return changeSchedule(tx, admin, (change) => enterLeave(change, { admin, coach }, body));
  }),

  writeRoute('PUT /admin/time-away/:id', async ({ tx, caller, params, body }) => {
    const [parties, leave] = await findLeave(tx, caller, params.id);
    return changeSchedule(tx, caller, (change) => enterLeave(change, parties, body, leave));
  }),

  writeRoute('DELETE /admin/time-away/:id', async ({ tx, caller, params }) => {
    const [parties, leave] = await findLeave(tx, caller, params.id);
    await changeSchedule(tx, caller, (change) => endLeave(change, parties, leave));
  }),

  writeRoute('DELETE /admin/coaches/:id/needless-swaps', async ({ tx, caller, params }) => {
    const admin = await lockAsAdmin(tx, caller);
    const coach = atAdminsGyms({ admin, coach: await findCoach(tx, admin, params.id) });
    await changeSchedule(tx, admin, (change) => withdrawNeedless(change, coach));
  }),

  route('POST /admin/coaches/:id/workload', async ({ db, caller, params, body: { gymIds } }) => {
    const { id } = await findCoach(db, caller, params.id);
    for (const gymId of gymIds) requireGym(caller, gymId);
    return allNamed({
      futureSessions: countFutureSessions(db, id, gymIds),
      series: seriesLedBy(db, { id, gymIds }),
    });
  }),

  route('GET /sessions/:id/successors', ({ db, caller, params }) =>
    successorsFor(db, caller, params.id),
  ),
];
