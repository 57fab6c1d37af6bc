import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { inDays } from './chain';
import { passTimeUntil, type makeTeam } from './schedule';
import type { TestServer } from './server';

export const figureNames = ['sessions', 'minutes', 'steppedIn', 'gaveAway', 'cancelled'];

/**
 * Swaps, trades, undoes and cancels at random, lets it all end, and corrects at random. It counts
 * the hours from nothing but the sessions that the schedule showed after each call.
 */
export async function playAtRandom(
  server: TestServer,
  team: Awaited<ReturnType<typeof makeTeam>>,
  seed: number,
) {
  const { admin, anna, bo, cia, gym, otherGym } = team;
  const coaches = [anna, bo, cia];
  const gymIds = [gym.id, otherGym.id];
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
  const oneOf = <T>(choices: T[]): T => choices[dice.pop() % choices.length];
  const anyoneOrNobody = () => oneOf([...coaches, null])?.id ?? null;
  const sessions = new Map<string, any>();
  const holders = new Map<string, string[]>();

  async function look(...some: { id: string }[]) {
    for (const { id } of some) {
      const session = await admin.get(`/sessions/${id}`);
      sessions.set(id, session);
      holders.set(id, [...(holders.get(id) ?? []), session.coachId].filter(Boolean));
    }
  }

  // A call that the rules refuse changes nothing.
  async function play(turns: number, moves: ((path: string, session: any) => Promise<unknown>)[]) {
    for (let turn = 0; turn < turns; turn++) {
      const session = oneOf([...sessions.values()]);
      await oneOf(moves)(`/sessions/${session.id}`, session);
      await look(session);
    }
  }

  const coachOf = ({ coachId }) => coaches.find(({ id }) => id === coachId);
  async function pass(path: string, session: any, taker = oneOf(coaches), request = {}) {
    await coachOf(session)?.send('POST', `${path}/swap`, request);
    if (taker.id === session.coachId) return;
    await taker.send('POST', `${path}/take`, {});
    if (oneOf([true, false, false])) await taker.send('DELETE', `${path}/take`);
  }
  async function trade(path: string, session: any) {
    const other = oneOf([...sessions.values()].filter(({ coachId }) => coachId));
    await pass(path, session, coachOf(other), { toUserIds: [other.coachId], inReturnId: other.id });
    // An offer that stayed open could move the other session unseen.
    await coachOf(session)?.send('DELETE', `${path}/swap`);
    await look(other);
  }
  const adminMoves = [
    (path) => admin.send('PATCH', path, { coachId: anyoneOrNobody() }),
    (path) =>
      admin.send('PATCH', path, {
        gymId: oneOf(gymIds),
        startTime: '18:00',
        endTime: `18:${oneOf([20, 55])}`,
      }),
    async (path) => {
      await admin.send('POST', `${path}/cancel`, {});
      if (oneOf([true, true, false]))
        await admin.send('POST', `${path}/restore`, { withCoach: oneOf([true, false]) });
    },
  ];

  for (const { id } of coaches) await admin.patch(`/admin/coaches/${id}`, { gymIds });
  for (let day = 7; day < 23; day++)
    await look(
      await team.addSession({ date: inDays(day), gymId: oneOf(gymIds), coachId: anyoneOrNobody() }),
    );
  const onlyAsk = async (path, session) => coachOf(session)?.send('POST', `${path}/swap`, {});
  await play(32, [...adminMoves, pass, pass, trade, trade, onlyAsk]);

  await passTimeUntil(server, [...sessions.values()], -60 * 24);
  await look(...sessions.values());
  await play(14, [
    ...adminMoves,
    (path) => admin.send('PATCH', path, { date: inDays(oneOf([-70, -55, -40])) }),
    (path) => admin.send('POST', `${path}/settle`, { coachId: anyoneOrNobody() }),
  ]);

  /** In the order of `figureNames`. */
  function count(coachId: string, { from, to }: Record<string, string>, gymId?: string) {
    const all = [...sessions.values()].filter(
      (each) => each.date >= from && each.date <= to && each.gymId === (gymId ?? each.gymId),
    );
    const held = all.filter(({ status }) => status === 'staffed');
    const passedOn = held.filter((each) => holders.get(each.id)[0] !== each.coachId);
    const own = (some: any[]) => some.filter((each) => each.coachId === coachId);
    return [
      own(held).length,
      sumBy(own(held), ({ start, end }) => (Date.parse(end) - Date.parse(start)) / 60_000),
      own(passedOn).length,
      passedOn.filter((each) => each.coachId !== coachId && holders.get(each.id).includes(coachId))
        .length,
      own(all.filter(({ status }) => status === 'cancelled')).length,
    ];
  }

  const periods = [
    [-100, -1],
    [-100, -50],
    [-49, -1],
  ].map(([from, to]) => ({ from: inDays(from), to: inDays(to) }));
  return { coaches, periods, count };
}
