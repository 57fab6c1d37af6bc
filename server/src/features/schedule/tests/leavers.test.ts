import { expect, test } from 'vitest';
import { inDays, password } from '../../../../test/chain';
import { ask, makeTeam, refusedTake, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';

const server = useServer();

test('the card of a swap whose taker is deleted names nobody', async () => {
  const { anna, bo, cia, addSession } = await makeTeam(server);
  const session = await addSession({ coachId: anna.id });
  const swap = await ask(anna, session);
  await take(bo, session);
  const past = await addSession({ coachId: bo.id, date: '2026-01-05' });
  await bo.delete('/me', { password, confirmation: 'DELETE' });

  expect(await refusedTake(cia, session, swap.id)).toMatchObject({ code: 'swap_ended' });
  expect(await refusedTake(cia, past)).toMatchObject({ code: 'already_started' });
  expect(await cia.get(`/sessions/${session.id}/swap`)).toBeNull();
  expect(await take(cia, session)).toMatchObject({ coachId: cia.id });
});

test('a coach who has lost their last gym keeps their time away, without its swaps', async () => {
  const { admin, anna, addSession } = await makeTeam(server);
  await addSession({ coachId: anna.id });
  const away = await anna.post('/me/time-away', { from: inDays(6), to: inDays(8) });

  await admin.patch(`/admin/coaches/${anna.id}`, { gymIds: [] });

  expect(away.openSwaps).toBe(1);
  expect(await anna.get('/me/time-away')).toEqual([{ ...away, openSwaps: 0 }]);
});
