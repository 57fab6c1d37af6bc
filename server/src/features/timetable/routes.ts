import { limits } from '@inhopp/contract/limits';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { rateLimit } from '../../platform/rateLimit';
import { changeSchedule } from '../schedule/change';
import { previewImport, readUpload } from './draft';
import { sampleFile } from './sample';
import { saveImport } from './save';
import { analyseAfterImport } from './timetableSql';

const limitUploads = rateLimit('timetables', limits.timetablesPerMinute, 60);

export const timetable: Feature = {
  routes: [
    route('GET /admin/timetable/sample', async ({ query }) => sampleFile(query.language)),

    route('POST /admin/timetable/preview', async ({ db, caller, file, body }) => {
      await limitUploads(db, caller.id);
      const upload = await readUpload(db, caller, file, body);
      return previewImport(db, caller, upload);
    }),

    route('POST /admin/timetable', async ({ db, caller, file, body, transact }) => {
      await limitUploads(db, caller.id);
      const upload = await readUpload(db, caller, file, body);
      const totals = await transact((tx) =>
        changeSchedule(tx, caller, (change) => saveImport(change, caller, upload)),
      );
      await analyseAfterImport(db, totals.sessions);
      return totals;
    }),
  ],
};
