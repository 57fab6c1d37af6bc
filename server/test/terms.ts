import { addDays, daysBetween, weekdayOf } from '@inhopp/contract/days';
import type { ImportChoices } from '@inhopp/contract/timetable';
import { inDays, timezone } from './chain';
import { formOf } from './samples';
import { gymSessions, makeTeam } from './schedule';
import type { TestServer } from './server';

const firstMonday = inDays(15 - weekdayOf(inDays(0)));

/** A day of a week, where week 0 begins 8 to 14 days from today. */
export const day = (week: number, weekday = 1) => addDays(firstMonday, week * 7 + weekday - 1);
export const weeks = (first: number, last: number) => ({ from: day(first), to: day(last, 7) });

/** A team whose files are for weeks 0–2, and whose copies take week 0 to weeks 10–11. */
export async function makePlanner(server: TestServer) {
  const team = await makeTeam(server);
  const { admin, gym, anna, bo, cia, dina } = team;
  const names = { [anna.id]: 'Anna', [bo.id]: 'Bo', [cia.id]: 'Cia', [dina.id]: 'Dina' };
  const form = (file: string[] | Buffer, choices: ImportChoices = {}) =>
    formOf(Array.isArray(file) ? ['Day;Time;Class;Room;Coach', ...file].join('\n') : file, {
      gymId: gym.id,
      choices: { term: weeks(0, 2), ...choices },
    });
  type Upload = Parameters<typeof form>;
  const copying = (fields?: object) => ({
    gymId: gym.id,
    weekOf: day(0, 3),
    term: weeks(10, 11),
    ...fields,
  });
  const batch = ({ batchId }: { batchId: string }) => `/admin/timetable/batches/${batchId}`;

  return {
    ...team,
    copying,
    batch,
    preview: (...upload: Upload) => admin.post('/admin/timetable/preview', form(...upload)),
    save: (...upload: Upload) => admin.post('/admin/timetable', form(...upload)),
    refusal: (...upload: Upload) => admin.refusal('POST', '/admin/timetable', form(...upload)),
    previewCopy: (fields?: object) => admin.post('/admin/timetable/copy/preview', copying(fields)),
    copy: (fields?: object) => admin.post('/admin/timetable/copy', copying(fields)),
    /** Mondays at 18:00 in weeks 0–2, unless told otherwise. */
    addSeries: (fields?: object) =>
      team.addSessions({ date: day(0), repeatUntil: day(2, 7), ...fields }),
    /** The gym's sessions from a week on, as "10.1 18:00 Anna" for the Monday of week 10. */
    schedule: async (fromWeek = 0) =>
      (await gymSessions(team))
        .filter(({ date }) => date >= day(fromWeek))
        .map(({ date, start, coachId, status }) => {
          const week = Math.floor(daysBetween(firstMonday, date) / 7);
          const time = new Date(start).toLocaleTimeString('sv', {
            timeZone: timezone,
            timeStyle: 'short',
          });
          const who = status === 'cancelled' || !coachId ? status : names[coachId];
          return `${week}.${weekdayOf(date)} ${time} ${who}`;
        }),
  };
}
