import { daysBetween } from '@inhopp/contract/days';
import { inDays, timezone } from './chain';
import { gymSessions, makeTeam } from './schedule';
import type { TestServer } from './server';

const clock = (instant: string) =>
  new Date(instant).toLocaleTimeString('sv', { timeZone: timezone, timeStyle: 'short' });

/** Anna's four weeks of spinning at 18:00–19:00, from a week ahead. */
export async function makeSeries(server: TestServer, fields = {}) {
  const team = await makeTeam(server);
  const { admin, anna, bo, cia, gym } = team;
  const series = await team.addSessions({ coachId: anna.id, repeatUntil: inDays(28), ...fields });
  const path = (index: number) => `/sessions/${series[index].id}`;
  const names = { [anna.id]: 'Anna', [bo.id]: 'Bo', [cia.id]: 'Cia' };
  return {
    ...team,
    series,
    path,
    edit: (index: number, body: object): Promise<any[]> => admin.patch(path(index), body),
    editFollowing: (index: number, body: object): Promise<any[]> =>
      admin.patch(path(index), { ...body, scope: 'following' }),
    check: (index: number, body: object) => admin.post(`${path(index)}/availability`, body),
    days: (from: number, to = from) => ({ gymId: gym.id, from: inDays(from), to: inDays(to) }),
    /** The series' weeks, as "7 18:00–19:00 Anna", where 7 is days from today. */
    weeks: async () =>
      (await gymSessions(team))
        .filter(({ seriesId }) => seriesId === series[0].seriesId)
        .map(({ date, start, end, coachId, status }) => {
          const who = status === 'cancelled' || !coachId ? status : names[coachId];
          return `${daysBetween(inDays(0), date)} ${clock(start)}–${clock(end)} ${who}`;
        }),
  };
}
