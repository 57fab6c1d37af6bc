import { pipeline } from 'node:stream/promises';
import type { OwnData } from '@inhopp/contract/account';
import type { Response } from 'express';
import type { Caller } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { JsonText } from '../../platform/http/jsonText';
import { exportLinks } from '../calendar/links';
import { exportMessages } from '../chat/erase';
import { exportImages } from '../chat/images';
import { conceptsOf } from '../directory/concepts';
import { gymsOf } from '../directory/gyms';
import { exportDevices } from '../notifications/devices';
import { noticeJson } from '../notifications/inbox';
import { readPrefs } from '../notifications/prefs';
import { plansOf } from '../plans/planSql';
import { exportSchedule } from '../schedule/people';
import { answersOf } from '../schedule/storedAnswers';
import { usualWeekOf } from '../schedule/usualWeek';
import { ownProfile } from './profile';

async function ownRecords(db: Queries, caller: Caller): Promise<Omit<OwnData, 'images'>> {
  const { id, chainId } = caller;
  return {
    exportedAt: new Date().toISOString(),
    profile: await ownProfile(db, caller),
    plans: await plansOf(db, id),
    sessionPlans: await db.all(sql`
      select c.title, c.format, c.blocks, used.session_ids from plan_contents c, lateral (
        select json_agg(id order by starts_at) as session_ids, min(starts_at) as first
        from sessions where plan_content_id = c.id
      ) used
      where c.owner_id = ${id} and used.first is not null order by used.first`),
    ...(await exportSchedule(db, id)),
    usualWeek: await usualWeekOf(db, id),
    answers: await answersOf(db, id),
    messages: await exportMessages(db, id),
    readPositions: await db.all(
      sql`select channel_id, position from channel_reads where user_id = ${id}`,
    ),
    notifications: await db.column(
      sql`select ${noticeJson} from notifications n where n.user_id = ${id} order by n.position`,
    ),
    notificationPrefs: await readPrefs(db, id),
    devices: await exportDevices(db, id),
    calendarLinks: await exportLinks(db, id),
    timetableBatches: await db.all(sql`
      select id, kind, gym_ids, created_at from timetable_batches
      where chain_id = ${chainId} and created_by = ${id} order by created_at`),
    gyms: await gymsOf(db, chainId),
    concepts: await conceptsOf(db, chainId),
  };
}

/** Sends all that deleting the account would erase. Images are streamed, as there may be many. */
export async function exportOwnData(
  db: Queries,
  caller: Caller,
  response: Response,
): Promise<JsonText> {
  const records = JSON.stringify(await ownRecords(db, caller), null, 2);
  await pipeline(async function* () {
    yield records.replace(/\n}$/, ',\n  "images": [');
    let separator = '';
    for await (const image of exportImages(db, caller.id)) {
      yield `${separator}\n    ${JSON.stringify(image)}`;
      separator = ',';
    }
    yield '\n  ]\n}\n';
  }, response.type('json')).catch((error: NodeJS.ErrnoException) => {
    // A download that the user breaks off is no fault.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
  return new JsonText('');
}
