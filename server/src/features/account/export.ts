import { pipeline } from 'node:stream/promises';
import type { OwnData } from '@inhopp/contract/account';
import type { InboxNotice } from '@inhopp/contract/notifications';
import type { Response } from 'express';
import type { Caller } from '../../platform/callers';
import { allNamed } from '../../platform/database/atOnce';
import type { Database } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared } from '../../platform/database/sql';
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
  const { schedule, ...records } = await allNamed({
    exportedAt: new Date().toISOString(),
    profile: ownProfile(db, caller),
    plans: plansOf(db, id),
    sessionPlans: db.all<OwnData['sessionPlans'][number]>(prepared`
      select c.title, c.format, c.blocks, used.session_ids from plan_contents c, lateral (
        select json_agg(id order by starts_at) as session_ids, min(starts_at) as first
        from sessions where plan_content_id = c.id
      ) used
      where c.owner_id = ${id} and used.first is not null order by used.first`),
    schedule: exportSchedule(db, id),
    usualWeek: usualWeekOf(db, id),
    answers: answersOf(db, id),
    messages: exportMessages(db, id),
    readPositions: db.all<OwnData['readPositions'][number]>(
      prepared`select channel_id, position from channel_reads where user_id = ${id}`,
    ),
    notifications: db.column<InboxNotice>(
      prepared`select ${noticeJson} from notifications n where n.user_id = ${id} order by n.position`,
    ),
    notificationPrefs: readPrefs(db, id),
    devices: exportDevices(db, id),
    calendarLinks: exportLinks(db, id),
    timetableBatches: db.all<OwnData['timetableBatches'][number]>(prepared`
      select id, kind, gym_ids, created_at from timetable_batches
      where chain_id = ${chainId} and created_by = ${id} order by created_at`),
    gyms: gymsOf(db, chainId),
    concepts: conceptsOf(db, chainId),
  });
  return { ...records, ...schedule };
}

/** Sends all that deleting the account would erase. Images are streamed, as there may be many. */
export async function exportOwnData(
  db: Database,
  caller: Caller,
  response: Response,
): Promise<JsonText> {
  const records = await db.transaction((tx) => ownRecords(tx, caller), { evenIfDiskIsFull: true });
  await pipeline(async function* () {
    yield `${JSON.stringify(records, null, 2).slice(0, -'\n}'.length)},\n  "images": [`;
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
