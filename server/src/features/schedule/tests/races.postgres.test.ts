import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inDays, makeChain } from '../../../../test/chain';
import { ask, gymSessions, makeTeam, refusedTake, reread } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../../../platform/database/sql';
import { hasDeclined, isAway, isFree, isQualified } from '../eligibility';
import { uncovered } from '../storedSessions';

const server = useServer();

test('of 50 simultaneous takers one wins, and the rest are told who', async () => {
  const { addSession, addMember, anna } = await makeTeam(server);
  const takers = await Promise.all(
    Array.from({ length: 50 }, (_, index) => addMember(`Coach ${index}`)),
  );
  const session = await addSession({ coachId: anna.id });
  const swap = await ask(anna, session);

  const replies = await Promise.all(takers.map((taker) => refusedTake(taker, session, swap.id)));

  const winner = takers[replies.findIndex(({ status }) => status === 200)];
  expect(
    replies.filter(({ message }) => message === `Already taken by ${winner.name}`),
  ).toHaveLength(49);
  expect(await reread(anna, session)).toMatchObject({ coachId: winner.id });
});

test('a coach who takes two overlapping sessions at once gets one', async () => {
  const { addSession, anna } = await makeTeam(server);
  for (let day = 2; day < 22; day++) {
    const pair = [
      await addSession({ date: inDays(day) }),
      await addSession({ date: inDays(day), startTime: '18:30' }),
    ];
    const replies = await Promise.all(pair.map((session) => refusedTake(anna, session)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  }
});

const step = fc.record({
  action: fc.constantFrom(
    'assign',
    'assign',
    'unassign',
    'take',
    'take',
    'ask',
    'ask',
    'ask',
    'takeAndUndo',
    'takeAll',
    'takeUnqualified',
    'askChosen',
    'askChosen',
    'askEveryone',
    'offer',
    'offer',
    'trade',
    'tradeAndUndo',
    'decline',
    'declineAsChosen',
    'reconsider',
    'withdraw',
    'goAway',
    'changeConcepts',
    'changeRoom',
    'move',
    'cancel',
    'restore',
    'close',
    'reopen',
    'delete',
    'withdrawAsAdmin',
    'deactivate',
  ),
  session: fc.nat(5),
  coach: fc.nat(4),
  hour: fc.integer({ min: 16, max: 19 }),
  scope: fc.constantFrom('one', 'following'),
});

// Each series here begins with a coach, so all of its gaps have appeared later.
const brokenRules = sql`
  select 'overlap' from sessions a join sessions b on a.coach_id = b.coach_id and a.id < b.id
    where not a.cancelled and not b.cancelled and a.starts_at < b.ends_at and b.starts_at < a.ends_at
  union select 'status at odds with swaps' from sessions s
    where (select count(*) from swaps w where w.session_id = s.id and w.status = 'open') <> (s.status = 'swap_requested')::int
  union select 'swap of another coach' from sessions s join swaps w on w.id = s.swap_id
    where w.requester_id <> s.coach_id or w.status <> 'open'
  union select 'offer of what is gone' from sessions s left join sessions r on r.id = s.in_return_id
    where s.in_return_id is not null and (r.coach_id = s.chosen_ids[1] and not r.cancelled) is not true
  union select 'status at odds with coach' from sessions
    where status <> 'cancelled' and (status = 'unstaffed') <> (coach_id is null)
  union select 'inactive coach' from sessions s join users u on u.id = s.coach_id
    where not u.active and s.starts_at > now()
  union select 'stale card' from messages m join swaps w on w.message_id = m.id where m.swap ->> 'status' <> w.status
    or m.swap -> 'taggedUserIds' <> to_jsonb(w.tagged_user_ids)
  union select 'tags at odds with who was asked' from sessions s join swaps w on w.id = s.swap_id
    where w.tagged_user_ids <> s.asked_ids or w.to_user_ids <> s.chosen_ids
  union select 'tagged but unable' from sessions s join users u on u.id = any(s.asked_ids)
    where ${uncovered} and not (${isQualified} and ${isFree} and not ${hasDeclined}
      and case s.chosen_ids when '{}' then not ${isAway} else u.id = any(s.chosen_ids) end)
  union select 'nobody to ask, and no alert' from sessions s
    where ${uncovered} and s.asked_ids = '{}' and s.series_id is not null and not s.nobody_left
      and s.in_return_id is null`;

const gives = ['assigned', 'restored', 'take_undone'];
const takesAway = [
  'unassigned',
  'cancelled',
  'removed',
  'excused',
  'swap_taken',
  'swap_expired',
  'traded_away',
  'given_back',
];

/** Each coach's inbox adds up to their calendar, and names every session of theirs that changed. */
async function expectAllTold(coaches: any[], before: any[], after: any[], seen: Set<string>) {
  const active = await server.db.column<string>(
    sql`select id from users where active and id = any(${coaches.map(({ id }) => id)})`,
  );
  const notices = await server.db.all<any>(
    sql`select id, user_id, items from notifications where user_id = any(${active}) order by position`,
  );
  for (const coachId of active) {
    const believed = new Set<string>();
    const justNamed = new Set<string>();
    for (const notice of notices.filter(({ userId }) => userId === coachId)) {
      for (const { id, kind } of notice.items) {
        if (gives.includes(kind)) believed.add(id);
        if (takesAway.includes(kind)) believed.delete(id);
        if (!seen.has(notice.id) && [...gives, 'moved'].includes(kind)) justNamed.add(id);
      }
      seen.add(notice.id);
    }
    const own = after.filter((each) => each.coachId === coachId && each.status !== 'cancelled');
    expect(believed).toEqual(new Set(own.map(({ id }) => id)));
    const facts = ({ id, start, end, room }) => [id, start, end, room].join();
    const changed = own.filter((each) => !before.map(facts).includes(facts(each)));
    expect(changed.filter(({ id }) => !justNamed.has(id))).toEqual([]);
  }
}

/** Each event is one transaction, so replaying them shows every state that the schedule has been in. */
async function expectFairAndWhole(initial: any[], events: { sessions: any[] }[]) {
  const byAdmins = await server.db.column(sql`select id from swaps where reason = 'assigned'`);
  const known = await server.db.column(sql`select id from swaps`);
  let state = new Map(initial.map((session) => [session.id, session]));
  for (const { sessions } of events) {
    const before = state;
    state = new Map([...before, ...sessions.map((session) => [session.id, session] as const)]);
    const earlier = sessions.map(({ id }) => before.get(id));
    for (const { id, coachId, swap } of earlier) {
      const now = state.get(id);
      if (now.swap?.inReturnId)
        expect(now.swap.toUserIds).toEqual([state.get(now.swap.inReturnId).coachId]);
      const isTaken = now.coachId && now.coachId !== coachId;
      // A deleted session's requests are gone, and no longer say whether an admin ended them.
      if (!isTaken || !swap?.toUserIds || byAdmins.includes(swap.id) || !known.includes(swap.id))
        continue;
      const isGivenInReturn = earlier.some(
        (offer) =>
          offer.swap?.inReturnId === id &&
          offer.coachId === now.coachId &&
          state.get(offer.id).coachId === coachId,
      );
      if (isGivenInReturn) continue;
      expect(swap.toUserIds).toContain(now.coachId);
      if (swap.inReturnId) expect(state.get(swap.inReturnId).coachId).toBe(coachId);
    }
  }
}

test('no mix of simultaneous actions breaks a rule or goes untold, and events keep a client exact', async () => {
  const succeeded = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { minLength: 6, maxLength: 10 }), { minLength: 4, maxLength: 6 }),
      async (rounds) => {
        const chain = await makeChain(server);
        const { admin } = chain;
        const coaches = await Promise.all(
          ['A', 'B', 'C', 'D', 'E'].map((name) => chain.addMember(name)),
        );
        for (const [index, startTime] of ['17:00', '17:30', '18:00'].entries()) {
          await chain.addSessions({
            startTime,
            coachId: coaches[index].id,
            repeatUntil: inDays(14),
          });
        }
        const yogi = await chain.addMember('Y', { conceptIds: [chain.yoga.id] });
        const socket = await admin.socket();
        const initial = await gymSessions(chain);
        const seen = new Set<string>();
        await expectAllTold(coaches, [], initial, seen);

        for (const round of rounds) {
          const current = await gymSessions(chain);
          await Promise.all(
            round.map(async ({ action, session, coach, hour, scope }) => {
              const { id, date } = initial[session];
              const path = `/sessions/${id}`;
              const who = coaches[coach];
              const thatDay = { gymId: chain.gym.id, from: date, to: date };
              const withCoach = hour > 17;
              const leader =
                coaches.find((each) => each.id === current.find((s) => s.id === id)?.coachId) ??
                who;
              const theirs = current.filter((s) => s.coachId && s.coachId !== leader.id);
              const inReturn = theirs[(coach + hour) % theirs.length] ?? initial[0];
              const partner = coaches.find((each) => each.id === inReturn.coachId) ?? who;
              const chosenIds = current.find((s) => s.id === id)?.swap?.toUserIds;
              const chosen = coaches.find((each) => chosenIds?.includes(each.id)) ?? who;
              const offer = () =>
                leader.send('POST', `${path}/swap`, {
                  toUserIds: [partner.id],
                  inReturnId: inReturn.id,
                });
              const trade = () => offer().then(() => partner.send('POST', `${path}/take`));
              const { status } = await {
                assign: () => admin.send('PATCH', path, { coachId: who.id, scope }),
                unassign: () => admin.send('PATCH', path, { coachId: null }),
                take: () => who.send('POST', `${path}/take`),
                takeAndUndo: () =>
                  who.send('POST', `${path}/take`).then(() => who.send('DELETE', `${path}/take`)),
                goAway: () => who.send('POST', '/me/time-away', { from: date, to: date }),
                changeConcepts: () =>
                  admin.send('PATCH', `/admin/coaches/${who.id}`, {
                    conceptIds: scope === 'one' ? [] : [chain.spinning.id],
                  }),
                changeRoom: () => admin.send('PATCH', path, { room: `Hall ${hour}`, scope }),
                ask: () => leader.send('POST', `${path}/swap`),
                askChosen: () =>
                  leader.send('POST', `${path}/swap`, {
                    toUserIds: [who.id, coaches[hour - 15].id],
                  }),
                askEveryone: () => leader.send('POST', `${path}/swap/open`),
                offer,
                trade,
                tradeAndUndo: () => trade().then(() => partner.send('DELETE', `${path}/take`)),
                decline: () => who.send('POST', `${path}/decline`),
                declineAsChosen: () => chosen.send('POST', `${path}/decline`),
                reconsider: () => who.send('DELETE', `${path}/decline`),
                takeAll: () =>
                  who.send('POST', '/me/openings/take', { sessionIds: initial.map((s) => s.id) }),
                takeUnqualified: () => yogi.send('POST', `${path}/take`),
                withdraw: () => leader.send('DELETE', `${path}/swap`),
                move: () =>
                  admin.send('PATCH', path, {
                    startTime: `${hour}:00`,
                    endTime: `${hour + 1}:30`,
                    scope,
                    leaveClashesUnstaffed: coach > 1,
                  }),
                cancel: () => admin.send('POST', `${path}/cancel`),
                restore: () => admin.send('POST', `${path}/restore`, { scope, withCoach }),
                close: () => admin.send('POST', '/admin/closures', thatDay),
                reopen: () => admin.send('DELETE', '/admin/closures', { ...thatDay, withCoach }),
                delete: () => admin.send('DELETE', path),
                withdrawAsAdmin: () => admin.send('DELETE', `${path}/swap`),
                deactivate: () =>
                  admin.send('PATCH', `/admin/coaches/${who.id}`, { active: false }),
              }[action]();
              expect(status).toBeLessThan(500);
              if (status < 300) succeeded.add(action);
            }),
          );
          expect(await server.db.column(brokenRules)).toEqual([]);
          await expectAllTold(coaches, current, await gymSessions(chain), seen);
        }

        const byId = (sessions: any[]) => new Map(sessions.map((session) => [session.id, session]));
        const replayed = () =>
          byId(
            [
              ...initial,
              ...socket.received('sessions_changed').flatMap(({ sessions }) => sessions),
            ].filter(
              ({ id }) => !socket.received('sessions_left').some(({ ids }) => ids.includes(id)),
            ),
          );
        await expect.poll(replayed, { timeout: 20_000 }).toEqual(byId(await gymSessions(chain)));
        await expectFairAndWhole(initial, socket.received('sessions_changed'));
        await socket.close();
      },
    ),
    { seed: 2027, numRuns: 20 },
  );
  expect(succeeded).not.toContain('takeUnqualified');
  expect(succeeded.size).toBe(26);
});
