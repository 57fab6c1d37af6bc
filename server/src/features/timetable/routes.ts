import { limits } from '@inhopp/contract/limits';
import type { SavedImport } from '@inhopp/contract/timetable';
import { requireGym, type Member } from '../../platform/callers';
import { analyseGrownTables } from '../../platform/database/statistics';
import type { Feature } from '../../platform/feature';
import { route, type CallContext } from '../../platform/http/route';
import { reportProblem } from '../../platform/log';
import { rateLimit } from '../../platform/rateLimit';
import { writeWorkbook } from '../../platform/spreadsheet/writeWorkbook';
import { changeSchedule } from '../schedule/change';
import { weekToCopy } from './copy';
import { previewImport, type Source } from './draft';
import { timetableSheet } from './export';
import { sampleFile } from './sample';
import { saveImport } from './save';
import { plannedWeeks } from './timetableSql';
import { undoBatch } from './undo';
import { dropOldBatches, latestBatches } from './undo/batches';
import { draftUndo } from './undo/draft';
import { readUpload } from './upload';

const limitTimetables = rateLimit('timetables', limits.timetablesPerMinute, 60);

/** The gym that a call names, or else all that the caller runs. */
function gymsMeant(caller: Member, { gymId }: { gymId?: string }): string[] {
  if (!gymId) return caller.gymIds;
  requireGym(caller, gymId);
  return [gymId];
}

async function save(
  {
    db,
    log,
    caller,
    transact,
  }: Pick<CallContext<'POST /admin/timetable'>, 'db' | 'log' | 'caller' | 'transact'>,
  source: Source,
): Promise<SavedImport> {
  const saved = await transact((tx) => saveImport(tx, caller, source), { isLong: true });
  // The import is saved, so its caller gets the answer even if this fails.
  await analyseGrownTables(db.pool).catch((error: unknown) => reportProblem(log, error, 'analyse'));
  return saved;
}

export const timetable: Feature = {
  routes: [
    route('GET /admin/timetable/sample', async ({ query }) => sampleFile(query.language)),

    route('POST /admin/timetable/preview', async ({ db, caller, file, body }) => {
      await limitTimetables(db, caller.id);
      return previewImport(db, caller, await readUpload(db, caller, file, body));
    }),

    route('POST /admin/timetable', async (call) => {
      const { db, caller, file, body } = call;
      await limitTimetables(db, caller.id);
      return save(call, await readUpload(db, caller, file, body));
    }),

    route('GET /admin/timetable/weeks', ({ db, caller, query }) =>
      plannedWeeks(db, gymsMeant(caller, query)),
    ),

    route('POST /admin/timetable/copy/preview', async ({ db, caller, body }) => {
      await limitTimetables(db, caller.id);
      return previewImport(db, caller, weekToCopy(gymsMeant(caller, body), body));
    }),

    route(
      'POST /admin/timetable/copy',
      async (call) => {
        const { db, caller, body } = call;
        await limitTimetables(db, caller.id);
        return save(call, weekToCopy(gymsMeant(caller, body), body));
      },
      { isOneTransaction: true },
    ),

    route('GET /admin/timetable.xlsx', async ({ db, caller, query, response }) => {
      await limitTimetables(db, caller.id);
      return writeWorkbook(response, async () => {
        const sheet = await timetableSheet(db, caller, gymsMeant(caller, query), query);
        const fileName = `${sheet.name.toLowerCase()}-${query.from}-${query.to}.xlsx`;
        return { fileName, sheets: [sheet] };
      });
    }),

    route('GET /admin/timetable/batches', ({ db, caller }) => latestBatches(db, caller)),

    route('GET /admin/timetable/batches/:id', async ({ db, caller, params }) => {
      const { preview } = await draftUndo(db, caller, params.id, new Date().toISOString());
      return preview;
    }),

    route(
      'DELETE /admin/timetable/batches/:id',
      ({ transact, caller, params, query }) =>
        transact(
          (tx) =>
            changeSchedule(tx, caller, (change) =>
              undoBatch(change, caller, params.id, query.version),
            ),
          { isLong: true },
        ),
      { isOneTransaction: true },
    ),
  ],
  chores: [{ name: 'drop old imports', everySeconds: 3600, run: dropOldBatches }],
};
