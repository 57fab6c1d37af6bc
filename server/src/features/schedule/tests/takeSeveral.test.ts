import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { inbox, makeTeam, openingIds, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();
const naming = (sessions) => ({ sessionIds: sessions.map(({ id }) => id) });

/** Anna is away for five weeks of her series. */
async function withWeeks() {
  const team = await makeTeam(server);
  const weeks = await team.addSessions({ coachId: team.anna.id, repeatUntil: inDays(35) });
  await team.anna.post('/me/time-away', { from: inDays(1), to: inDays(35) });
  return { ...team, weeks };
}

test('it takes what I can, says what it could not, and tells each person once', async () => {
  const { addSession, admin, anna, bo, cia, otherGym, yoga, weeks } = await withWeeks();
  await take(cia, weeks[1]);
  await addSession({ coachId: bo.id, date: weeks[2].date });
  const others = [
    await addSession({ startTime: '18:30' }),
    await addSession({ date: inDays(40), conceptId: yoga.id }),
    await addSession({ gymId: otherGym.id }),
    { id: randomUUID() },
  ];
  const body = naming([...others, ...weeks, weeks[0]]);

  const answer = await bo.post('/me/openings/take', body);

  expect(answer.taken).toMatchObject([0, 3, 4].map((at) => ({ id: weeks[at].id, coachId: bo.id })));
  expect(answer.refused).toEqual([
    { id: others[2].id, code: 'not_found' },
    { id: others[3].id, code: 'not_found' },
    { id: others[0].id, code: 'overlap' },
    { id: weeks[1].id, code: 'already_taken' },
    { id: weeks[2].id, code: 'overlap' },
    { id: others[1].id, code: 'not_qualified' },
  ]);
  expect(await bo.post('/me/openings/take', body)).toEqual(answer);
  expect(await inbox(anna)).toEqual(['assigned ×5', 'swap_taken', 'swap_taken ×3']);
  expect([await inbox(bo), await inbox(admin)]).toEqual([
    ['tagged ×5', 'assigned', 'assigned ×3'],
    [],
  ]);
});

test('undoing all of it takes back its news, and undoing one week corrects it', async () => {
  const { anna, bo, weeks } = await withWeeks();
  await bo.post('/me/openings/take', naming(weeks));

  expect(await bo.delete('/me/openings/take', naming(weeks))).toMatchObject(
    weeks.map(() => ({ coachId: anna.id, status: 'swap_requested' })),
  );
  expect([await inbox(anna), await inbox(bo)]).toEqual([
    ['assigned ×5', 'take_undone ×5'],
    ['tagged ×5'],
  ]);

  await bo.post('/me/openings/take', naming(weeks));
  await bo.delete(`/sessions/${weeks[0].id}/take`);
  expect((await inbox(anna)).slice(-2)).toEqual(['swap_taken ×5', 'take_undone']);
  expect((await inbox(bo)).slice(-2)).toEqual(['assigned ×5', 'given_back']);
});

test('a no to all the weeks alerts once, and is taken back at once', async () => {
  const { admin, anna, bo, cia, weeks } = await withWeeks();

  for (const coach of [bo, cia]) await coach.post('/me/openings/decline', naming(weeks));

  expect([await inbox(admin), await inbox(anna)]).toEqual([
    ['uncovered ×5'],
    ['assigned ×5', 'all_declined ×5'],
  ]);
  await bo.delete('/me/openings/decline', naming(weeks));
  expect([await openingIds(bo), await openingIds(cia)]).toEqual([naming(weeks).sessionIds, []]);
});
