import type { HoursQuery } from '@inhopp/contract/hours';
import { limits } from '@inhopp/contract/limits';
import { requireGym, type Member } from '../../platform/callers';
import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { Problem } from '../../platform/problem';
import { rateLimit } from '../../platform/rateLimit';
import { writeWorkbook } from '../../platform/spreadsheet/writeWorkbook';
import { checkRange } from '../schedule/localTime';
import { onSession } from '../schedule/routes/onSession';
import { entriesOf, hoursByCoach, isKnownCoach, unsettledIn, type HoursScope } from './hoursSql';
import { readReport } from './report';
import { settle } from './settle';
import { sessionsSheet, summarySheet } from './sheets';
import { wording } from './wording';

const limitExports = rateLimit('hoursExports', limits.hoursExportsPerHour, 3600);

function scopeOf(caller: Member, { gymId, ...period }: HoursQuery): HoursScope {
  if (gymId) requireGym(caller, gymId);
  checkRange(period);
  return { ...period, gymIds: gymId ? [gymId] : caller.gymIds };
}

export const hours: Feature = {
  routes: [
    route('GET /admin/hours', ({ db, caller, query }) => hoursByCoach(db, scopeOf(caller, query))),
    route('GET /admin/hours.xlsx', async ({ db, caller, query, response }) => {
      const scope = scopeOf(caller, query);
      await limitExports(db, caller.id);
      return writeWorkbook(response, async () => {
        const report = await readReport(db, caller, scope);
        const fileName = `${wording[report.language].fileName}-${query.from}-${query.to}.xlsx`;
        return { fileName, sheets: [summarySheet(report), sessionsSheet(report)] };
      });
    }),
    route('GET /admin/hours/unsettled', ({ db, caller, query }) =>
      unsettledIn(db, scopeOf(caller, query)),
    ),
    writeRoute('POST /sessions/:id/settle', (call) =>
      onSession(call, (change, session) => settle(change, session, call.body.coachId)),
    ),
    route('GET /admin/coaches/:id/hours', async ({ db, caller, params, query }) => {
      const entries = await entriesOf(db, params.id, scopeOf(caller, query));
      if (entries.length === 0 && !(await isKnownCoach(db, params.id, caller)))
        throw new Problem('not_found');
      return entries;
    }),
    route('GET /me/hours', ({ db, caller, query }) => {
      checkRange(query);
      return entriesOf(db, caller.id, query);
    }),
  ],
};
