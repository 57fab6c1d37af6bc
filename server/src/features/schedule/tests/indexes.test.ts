import { randomUUID } from 'node:crypto';
import { limits } from '@inhopp/contract/limits';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { inDays } from '../../../../test/chain';
import { addPlan, block } from '../../../../test/plans';
import { formOf } from '../../../../test/samples';
import { ask, makeTeam, reread } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { batchRows } from '../../../platform/database/inBatches';
import { sql } from '../../../platform/database/sql';
import { openingsFor } from '../eligibility';
import { insertSessions, sessionsWhere } from '../storedSessions';
import { updateSessions } from '../updateSessions';

const server = useServer();

test('a statement planned while the schedule is tiny does not scan it after an import', async () => {
  const { admin, anna, gym, addSession } = await makeTeam(server);
  await addSession();
  await server.db.run(sql`analyze sessions`);
  const caller = await anna.get('/me');
  // PostgreSQL settles on one plan after five calls.
  for (let call = 0; call < 7; call++) await openingsFor(server.db, caller);
  const rows = Array.from({ length: 50 }, (_, room) => `Mon;18-19;Yoga;Studio ${room}`);
  const { id: gymId } = await admin.post('/admin/gyms', { name: 'Kista', timezone: gym.timezone });
  const choices = { term: { from: inDays(1), to: inDays(280) } };
  await admin.post(
    '/admin/timetable',
    formOf(['Day;Time;Class;Room', ...rows].join('\n'), { gymId, choices }),
  );
  const scans = sql`select seq_scan from pg_stat_xact_user_tables where relname = 'sessions'`;

  await server.db.transaction(async (tx) => {
    const before = await tx.one(scans);
    expect(await openingsFor(tx, caller)).toHaveLength(1);
    expect(await tx.one(scans)).toEqual(before);
  });
});

test('a session whose record is as long as can be fits in the index that holds it', async () => {
  const { admin, anna, addMember, addSession } = await makeTeam(server);
  // Three bytes each, and no pattern to compress.
  const longest = (length) =>
    Array.from({ length }, (_, at) =>
      String.fromCharCode(0x4e00 + ((at + length) ** 3 % 20_011)),
    ).join('');
  const room = longest(limits.room);
  const session = await addSession({ coachId: anna.id, room });
  const plan = await addPlan(anna, {
    title: longest(limits.planTitle),
    format: longest(limits.planFormat),
    blocks: Array(limits.blocks).fill(block('Climb', limits.blockMinutes)),
  });
  await anna.put(`/sessions/${session.id}/plan`, { planId: plan.id });
  const chosen = await Promise.all(
    Array.from({ length: limits.chosenColleagues }, () => addMember('Kim')),
  );
  await ask(anna, session, { toUserIds: chosen.map(({ id }) => id) });

  expect(await reread(anna, session)).toMatchObject({
    room,
    status: 'swap_requested',
    planSummary: { title: plan.title, format: plan.format },
  });
  const reason = longest(limits.cancelReason);
  expect(await admin.post(`/sessions/${session.id}/cancel`, { reason })).toMatchObject([
    { cancelReason: reason },
  ]);
});

test('a session may move onto the time that one in a later batch leaves', async () => {
  const { anna, addSession } = await makeTeam(server);
  const first = await addSession({ coachId: anna.id });
  const later = ({ start, end }, days) => ({
    start: new Date(Date.parse(start) + days * 86_400_000).toISOString(),
    end: new Date(Date.parse(end) + days * 86_400_000).toISOString(),
  });

  const moved = await server.db.transaction(async (tx) => {
    const drafts = range(batchRows).map((day) => ({
      ...first,
      id: randomUUID(),
      ...later(first, day + 1),
    }));
    await insertSessions(tx, drafts, anna.id);
    const daily = await sessionsWhere(tx, sql`s.coach_id = ${anna.id}`);
    return updateSessions(
      tx,
      daily.map((session) => ({ ...session, ...later(session, 1) })),
    );
  });

  expect(moved).toMatchObject(range(batchRows + 1).map((day) => later(first, day + 1)));
});
