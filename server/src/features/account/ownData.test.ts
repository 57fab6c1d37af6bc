import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { atOnce, publicCalls, statuses, turnOnTwoStep } from '../../../test/auth';
import { inDays, makeChain, password, type TestMember } from '../../../test/chain';
import { channelOf, say } from '../../../test/chat';
import { addPlan } from '../../../test/plans';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';
import { digest } from '../../platform/secrets';

const server = useServer();
const { logIn } = publicCalls(server);
const deletion = { password, confirmation: 'DELETE' };

async function uploadImage(member: TestMember) {
  const create = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
  const form = new FormData();
  form.set('file', new Blob([await sharp({ create }).png().toBuffer()]), 'photo.png');
  return (await member.post('/uploads', form)).id;
}

/** An invited coach who has used everything, and signed all that she wrote with her surname. */
async function busyCoach() {
  const chain = await makeChain(server);
  const hugo = await chain.addMember('Hugo Ek');
  const surname = `Lind${randomUUID().slice(0, 8)}`;
  const email = `${surname}@example.com`;
  const { gymIds, conceptIds } = hugo;
  const invite = { name: `Maja ${surname}`, email, gymIds, conceptIds };
  const { body } = await chain.admin.send('POST', '/admin/coaches', invite, {
    'Idempotency-Key': 'a',
  });
  const { token, user } = await logIn(email, body.temporaryPassword);
  const maja: TestMember = Object.assign(server.client(token), user);
  await maja.post('/me/password', {
    currentPassword: body.temporaryPassword,
    newPassword: password,
  });
  const deviceToken = randomUUID();
  await maja.post('/devices', { token: deviceToken, platform: 'ios' });
  await hugo.post('/devices', { token: randomUUID(), platform: 'android' });
  await maja.patch('/me/notification-prefs', { chat: false });

  const plan = await addPlan(maja, { title: `Hills by ${surname}`, shared: true });
  const borrowed = await addPlan(maja, { title: 'Sprints', shared: true });
  const copy = await hugo.post(`/plans/${borrowed.id}/copy`);
  const lead = async (days: number) => {
    const session = await chain.addSession({ coachId: maja.id, date: inDays(days) });
    await maja.put(`/sessions/${session.id}/plan`, { planId: plan.id });
    return session;
  };
  const [kept, offered, givenAway] = [await lead(7), await lead(8), await lead(9)];
  for (const { id } of [offered, givenAway]) {
    const note = `Thanks! /${surname}`;
    await maja.send('POST', `/sessions/${id}/swap`, { note }, { 'Idempotency-Key': id });
  }
  await chain.admin.send(
    'PATCH',
    `/sessions/${kept.id}`,
    { room: 'Hall' },
    { 'Idempotency-Key': 'b' },
  );
  await hugo.post(`/sessions/${givenAway.id}/take`);
  await maja.post('/me/time-away', { from: inDays(30), to: inDays(31) });

  const [socket, hugoSocket] = [await maja.socket(), await hugo.socket()];
  const imageId = await uploadImage(maja);
  await say(hugoSocket, chain.gym.id, `Welcome, ${surname}!`);
  await say(socket, chain.gym.id, `Hi from ${surname}`);
  await say(socket, chain.gym.id, { imageId });

  const sessions = { kept, offered, givenAway };
  return { chain, maja, hugo, surname, deviceToken, copy, imageId, sessions, socket, hugoSocket };
}

/** The table of each row that holds the text, across every schema. */
async function tablesHolding(text: string) {
  const tables = await server.db.column<string>(sql`
    select format('%I.%I', schemaname, tablename) from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    (table) => `select '${table}' as name from ${table} t where t::text ilike $1`,
  );
  const { rows } = await server.db.pool.query(searches.join(' union all '), [`%${text}%`]);
  return rows.map(({ name }) => name);
}

test("the export holds what is mine, and neither a secret nor a colleague's writing", async () => {
  const { maja, deviceToken, sessions, surname, imageId } = await busyCoach();
  const { secret, recoveryCodes } = await turnOnTwoStep(maja);

  const data = await maja.get('/me/export');

  expect(data).toMatchObject({
    profile: { email: maja.email, twoStep: true },
    plans: [{ ownerId: maja.id }, { ownerId: maja.id }],
    sessions: [{ id: sessions.kept.id }, { id: sessions.offered.id }],
    swapRequests: [{ requesterId: maja.id }, { requesterId: maja.id }],
    timeAway: [{ from: expect.any(String) }],
    messages: [{ text: `Hi from ${surname}` }, { imageId }],
    notificationPrefs: { chat: false, swaps: true, assigned: true },
    devices: [{ platform: 'ios' }],
  });
  for (const hidden of [secret, recoveryCodes[0], deviceToken, maja.token, 'argon2', 'Welcome']) {
    expect(JSON.stringify(data)).not.toContain(hidden);
  }
});

test('the export holds my images, my inbox, and the notes that only a past session keeps', async () => {
  const { chain, maja, hugo, imageId } = await busyCoach();
  const unposted = await uploadImage(maja);
  await uploadImage(hugo);
  const blocks = [{ title: 'Climb', minutes: 5, notesHtml: '<p>Out of the saddle</p>' }];
  const plan = await addPlan(maja, { title: 'Last week', blocks });
  const { id } = await chain.addSession({ coachId: maja.id, date: inDays(2) });
  await maja.put(`/sessions/${id}/plan`, { planId: plan.id });
  await server.db.run(sql`
    update sessions set local_date = local_date - 9,
      starts_at = starts_at - interval '9 days', ends_at = ends_at - interval '9 days'
    where id = ${id}`);
  await maja.delete(`/plans/${plan.id}`);

  const data = await maja.get('/me/export');

  const picture = (await maja.get(`/uploads/${imageId}`)).toString('base64');
  expect(data.images).toMatchObject([
    { id: imageId, dataUri: `data:image/jpeg;base64,${picture}` },
    { id: unposted },
  ]);
  expect(data.sessionPlans[0]).toMatchObject({ title: 'Last week', blocks, sessionIds: [id] });
  expect(data.notifications).not.toEqual([]);
  expect(data.notifications).toEqual((await maja.get('/notifications')).reverse());
});

describe('deleting my account', () => {
  test.each([
    [{ confirmation: 'delete' }, 400],
    [{ confirmation: undefined }, 400],
    [{ password: 'not-the-password' }, 403],
  ])('with %o gets %i and leaves me signed in', async (mistake, status) => {
    const maja = await (await makeChain(server)).addMember('Maja Lind');

    expect(await maja.refusal('DELETE', '/me', { ...deletion, ...mistake })).toMatchObject({
      status,
    });
    expect(await maja.get('/me')).toMatchObject({ id: maja.id });
  });

  test('ends my sign-in, unstaffs the sessions that it said it would, and tells the admin', async () => {
    const { chain, maja, hugo, sessions, socket, hugoSocket } = await busyCoach();
    expect(await maja.get('/me/deletion')).toEqual({ futureSessions: 2, lastAdminOf: null });

    await maja.delete('/me', deletion);

    expect(await socket.closed).toBe(4401);
    expect(await maja.refusal('GET', '/me')).toMatchObject({ status: 401 });
    expect(await logIn(maja.email)).toMatchObject({ code: 'wrong_credentials' });
    expect(await hugoSocket.waitFor('person_removed')).toMatchObject({ id: maja.id });
    for (const { id } of [sessions.kept, sessions.offered]) {
      expect(await hugo.get(`/sessions/${id}`)).toMatchObject({ status: 'unstaffed', plan: null });
    }
    expect(await hugo.get(`/sessions/${sessions.givenAway.id}`)).toMatchObject({
      coachId: hugo.id,
    });
    const [notice] = await chain.admin.get('/notifications');
    expect(notice).toMatchObject({ kind: 'coach_left', actorId: maja.id, count: 2 });
  });

  test('leaves my name and email only where a colleague typed them', async () => {
    const { chain, maja, surname, sessions } = await busyCoach();
    expect(await tablesHolding(surname)).toEqual(
      expect.arrayContaining([
        'public.idempotency_keys',
        'public.users',
        'public.plan_contents',
        'public.swaps',
      ]),
    );

    await maja.delete('/me', deletion);

    expect(await tablesHolding(surname)).toEqual(['public.messages']);
    expect(await tablesHolding(`Welcome, ${surname}`)).toEqual(['public.messages']);
    expect(await tablesHolding(digest(maja.email))).toEqual([]);
    const repeat = await chain.admin.send(
      'PATCH',
      `/sessions/${sessions.kept.id}`,
      { room: 'Hall' },
      { 'Idempotency-Key': 'b' },
    );
    expect(repeat.body.code).toBe('already_done');
  });

  test("empties the bank of my plans, but leaves colleagues' copies and a chat to read", async () => {
    const { chain, maja, hugo, hugoSocket, copy, imageId } = await busyCoach();
    expect(await channelOf(hugo, chain.gym.id)).toMatchObject({ unread: 2 });

    await maja.delete('/me', deletion);

    expect(await hugo.get('/bank')).toEqual([]);
    expect(await hugo.get('/plans')).toMatchObject([{ id: copy.id, blocks: copy.blocks }]);
    const messages = await hugo.get(`/channels/${chain.gym.id}/messages`);
    expect(messages.map(({ erased }) => erased)).toEqual([false, true, true]);
    expect(await server.db.run(sql`select from images where id = ${imageId}`)).toBe(0);
    expect(await channelOf(hugo, chain.gym.id)).toMatchObject({ unread: 0 });
    hugoSocket.send({ type: 'read', channelId: chain.spinning.id });
    await expect.poll(() => channelOf(hugo, chain.spinning.id)).toMatchObject({ unread: 0 });
  });

  test('changes nothing when its last step fails', async () => {
    const { maja, surname } = await busyCoach();
    const before = await tablesHolding(surname);
    await server.db.pool.query(`
      create function fail() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger fail before delete on users execute function fail()`);
    onTestFinished(async () => void (await server.db.pool.query('drop function fail cascade')));

    expect(await maja.refusal('DELETE', '/me', deletion)).toMatchObject({ status: 503 });

    expect(await maja.get('/me/deletion')).toMatchObject({ futureSessions: 2 });
    expect((await tablesHolding(surname)).sort()).toEqual(before.sort());
  });

  test('happens once when sent twice, and frees the email for a new invite', async () => {
    const chain = await makeChain(server);
    const maja = await chain.addMember('Maja Lind');
    const { name, email, gymIds, conceptIds } = maja;

    const replies = await atOnce(2, () => maja.refusal('DELETE', '/me', deletion));

    expect(statuses(replies).sort()).toEqual([204, expect.toBeOneOf([401, 403])]);
    const { user } = await chain.admin.post('/admin/coaches', { name, email, gymIds, conceptIds });
    expect(user.id).not.toBe(maja.id);
  });

  test("waits, for a gym's last admin, until another is named", async () => {
    const { admin, addMember } = await makeChain(server);
    const hugo = await addMember('Hugo Ek');

    expect(await admin.get('/me/deletion')).toMatchObject({ lastAdminOf: 'Södermalm' });
    expect(await admin.refusal('DELETE', '/me', deletion)).toMatchObject({ code: 'last_admin' });

    await admin.patch(`/admin/coaches/${hugo.id}`, { role: 'admin' });
    expect(await admin.refusal('DELETE', '/me', deletion)).toEqual({ status: 204 });
  });
});
