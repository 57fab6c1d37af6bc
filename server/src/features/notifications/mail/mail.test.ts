import { expect, test } from 'vitest';
import { inDays, password, type TestMember } from '../../../../test/chain';
import { jobsDone, say } from '../../../../test/notices';
import { useMailClock, useRoutes } from '../../../../test/reach';
import { ask, makeTeam, slotIn, take } from '../../../../test/schedule';
import { useServer } from '../../../../test/server';
import { sql } from '../../../platform/database/sql';

const routes = useRoutes();
const passTime = useMailClock();
const { subscribe, mailsTo } = routes;
const server = useServer(routes.env);

const pass = (interval: string) => passTime(interval, server);
/** Without the session that follows a colon. */
const subjectsTo = (member: TestMember) =>
  mailsTo(member).map(({ subject }) => subject.split(': ')[0]);
const linkTo = ({ id }: { id: string }) => `https://puls.example/app/sessions/${id}`;
const sessionLinks = (text: string) => text.match(/https:[^\s"]*\/sessions\/[\w-]+/g);

async function readAll(member: TestMember) {
  const [{ id }] = await member.get('/notifications');
  await member.post(`/notifications/${id}/read`, { andOlder: true });
}

async function setUp() {
  const team = await makeTeam(server);
  async function request(fields: object = {}) {
    const session = await team.addSession({ coachId: team.anna.id, ...fields });
    await ask(team.anna, session);
    await jobsDone(server);
    return session;
  }
  return { ...team, request };
}

test('a coach with no device is mailed a request within a minute, in their language', async () => {
  const { anna, bo, cia, addMember, request } = await setUp();
  const sven = await addMember('Sven Ström', { language: 'sv' });
  await anna.patch('/me', { name: 'Åsa <b> & Co' });
  const session = await request();
  await readAll(cia);

  await pass('30 seconds');

  const [mail] = mailsTo(bo);
  expect([bo, sven, cia].map(subjectsTo)).toEqual([
    ['Åsa <b> & Co asks for a swap'],
    ['Åsa <b> & Co söker vikarie'],
    [],
  ]);
  for (const text of [mail.subject, mail.text])
    expect(text).toMatch(/Spinning · .* 18:00 · Södermalm/);
  expect([mail.text, mail.html].map(sessionLinks)).toEqual([[linkTo(session)], [linkTo(session)]]);
  expect(mail.html).not.toContain('<b>');
  await pass('1 hour');
  expect(mailsTo(bo)).toHaveLength(1);
});

test('a coach with a device is mailed after 15 minutes, if it is unread and within 48 hours', async () => {
  const { bo, cia, request } = await setUp();
  await Promise.all([subscribe(bo), subscribe(cia)]);
  const distant = await request();
  await pass('1 hour');
  const soon = await request(slotIn(30));
  await pass('14 minutes');
  expect(mailsTo(bo)).toEqual([]);

  await readAll(cia);
  await pass('1 minute');

  expect(mailsTo(bo).map(({ text }) => sessionLinks(text))).toEqual([[soon, distant].map(linkTo)]);
  expect(mailsTo(cia)).toEqual([]);
});

test('a session that is moved away from tomorrow is urgent, and a request that is taken is not', async () => {
  const { admin, bo, cia, dina, addSession, request } = await setUp();
  await Promise.all([subscribe(bo), subscribe(dina)]);
  const session = await addSession({ coachId: dina.id, ...slotIn(30) });
  await readAll(dina);
  await admin.patch(`/sessions/${session.id}`, { date: inDays(9) });
  await request();
  await take(cia, await request(slotIn(30)));

  await pass('15 minutes');

  expect(mailsTo(dina)).toMatchObject([
    { subject: expect.stringMatching(/^Astrid Admin changed your session: .* \(was /) },
  ]);
  expect(mailsTo(bo)).toEqual([]);
});

test.each([403, 410])('mail does not wait for a device that answers %i', async (status) => {
  const { bo, request } = await setUp();
  (await subscribe(bo)).upcoming.push([status]);
  await request();
  await pass('30 seconds');
  expect(subjectsTo(bo)).toEqual(['Anna Alm asks for a swap']);
});

test('there is one mail in ten minutes, with all that is still true by then', async () => {
  const { admin, anna, bo, cia, addSession, addSessions, request } = await setUp();
  await request();
  await pass('30 seconds');

  const open = await request({ date: inDays(8) });
  await take(cia, await request({ date: inDays(9) }));
  await anna.delete(`/sessions/${(await request({ date: inDays(10) })).id}/swap`);
  const series = await addSessions({ coachId: bo.id, date: inDays(11), repeatUntil: inDays(18) });
  await admin.patch(`/sessions/${series[0].id}`, { startTime: '17:15' });
  const cancelled = await addSession({ coachId: bo.id, date: inDays(12) });
  await admin.post(`/sessions/${cancelled.id}/cancel`);
  await pass('9 minutes');
  expect(mailsTo(bo)).toHaveLength(1);
  await pass('1 minute');

  const [, { subject, text }, ...others] = mailsTo(bo);
  expect([subject, others]).toEqual(['Astrid Admin assigned you 2 sessions (and other news)', []]);
  expect(sessionLinks(text)).toEqual([...series, cancelled, open].map(linkTo));
  expect(text).toMatch(/17:15.*Your session is cancelled.*Anna Alm asks for a swap/s);
});

test('news with no session is mailed with its names, to those who have no device', async () => {
  const { admin, bo, cia } = await setUp();
  await subscribe(cia);
  for (const { id } of [bo, cia]) await admin.patch(`/admin/coaches/${id}`, { conceptIds: [] });
  await pass('1 hour');
  expect([bo, cia].map(subjectsTo)).toEqual([
    ['Astrid Admin removed Spinning from your concepts'],
    [],
  ]);
});

test('mail does not wait for a device that has stopped answering', async () => {
  const { anna, bo, addSession } = await setUp();
  const browser = await subscribe(bo);
  browser.upcoming.push('no answer', ...Array(20).fill([503]));
  expect(await bo.post('/me/reach/test')).toEqual({ sentBy: 'email' });

  await ask(anna, await addSession({ coachId: anna.id }));
  await pass('30 seconds');

  expect(subjectsTo(bo)).toEqual(['A test from Inhopp', 'Anna Alm asks for a swap']);
  await bo.delete('/devices');
});

test('a withdrawn request is not mailed until it is made again', async () => {
  const { anna, bo, request } = await setUp();
  const session = await request();
  await anna.delete(`/sessions/${session.id}/swap`);
  await pass('1 minute');
  expect(mailsTo(bo)).toEqual([]);

  await ask(anna, session);
  await pass('40 seconds');
  expect(subjectsTo(bo)).toEqual(['Anna Alm asks for a swap']);
});

test("chat and one's own actions are never mailed", async () => {
  const { admin, bo, dina, gym, yoga, addSession } = await setUp();
  await say(admin, gym, 'Hej');
  await take(bo, await addSession());
  await addSession({ coachId: dina.id, conceptId: yoga.id, date: inDays(8) });
  await admin.patch(`/admin/coaches/${dina.id}`, { active: false });
  expect(await admin.get('/notifications')).toMatchObject([{ kind: 'coach_left' }]);

  await pass('1 hour');

  expect([admin, bo, dina].flatMap(subjectsTo)).toEqual([]);
});

test.each([
  ['swaps', ['Astrid Admin assigned you a session']],
  ['assigned', ['Anna Alm asks for a swap']],
  ['email', []],
])('the %s switch governs mail, and turning it on brings nothing old', async (name, subjects) => {
  const { bo, addSession, request } = await setUp();
  await bo.patch('/me/notification-prefs', { [name]: false });
  await request();
  await addSession({ coachId: bo.id, date: inDays(8) });

  await pass('30 seconds');
  await bo.patch('/me/notification-prefs', { [name]: true });
  await pass('1 hour');

  expect(subjectsTo(bo)).toEqual(subjects);
});

test('one click unsubscribes, and opening the link changes nothing', async () => {
  const { bo, cia, request } = await setUp();
  await request();
  await pass('30 seconds');
  const [{ headers }] = mailsTo(bo);
  const [, path] = /<https:\/\/puls\.example(\S+)>/.exec(headers['list-unsubscribe'])!;
  const body = new URLSearchParams(headers['list-unsubscribe-post'].split(': ')[1]);
  const click = async (to = path) =>
    (await fetch(server.url + to, { method: 'POST', body })).status;
  const prefs = (member = bo) => member.get('/me/notification-prefs');
  expect(String(body)).toBe('List-Unsubscribe=One-Click');

  const opened = await fetch(server.url + path, { redirect: 'manual' });
  expect(opened.headers.get('location')).toBe('/app/notification-settings');
  expect(await click(`/unsubscribe?token=${bo.id}`)).toBe(404);
  expect(await prefs()).toMatchObject({ email: true });

  expect([await click(), await click()]).toEqual([204, 204]);
  expect([await prefs(), await prefs(cia)]).toMatchObject([
    { email: false, swaps: true },
    { email: true },
  ]);
  await bo.delete('/me', { password, confirmation: 'DELETE' });
  expect(await click()).toBe(404);
});

test('an address that is refused shows as no reach, and the news waits for a corrected one', async () => {
  const { admin, addMember, request } = await setUp();
  const sven = await addMember('Sven Ström', { email: 'sven@typo.invalid' });
  const reach = async () =>
    (await admin.get('/admin/coaches')).find(({ id }) => id === sven.id).reach;
  await request();
  await pass('30 seconds');
  expect(await reach()).toBe('none');
  expect(await sven.get('/me/reach')).toMatchObject({ email: 'failing' });

  sven.email = 'sven@example.com';
  await server.db.run(sql`update users set email = ${sven.email} where id = ${sven.id}`);
  await pass('1 minute');

  expect([await reach(), subjectsTo(sven)]).toEqual(['email', ['Anna Alm asks for a swap']]);
});

test('a mail server that is down shows for everyone, and only until any mail is accepted', async () => {
  const { admin, bo, cia } = await setUp();
  const reach = () => Promise.all([bo, cia].map((member) => member.get('/me/reach')));
  routes.setMailDown(true);
  const answer = await bo.post('/me/reach/test');
  const meanwhile = await reach();
  routes.setMailDown(false);
  expect(answer).toEqual({ sentBy: 'none' });
  expect(meanwhile).toMatchObject(Array(2).fill({ reach: 'none', email: 'down' }));

  await admin.post('/me/reach/test');

  expect(await reach()).toMatchObject(Array(2).fill({ reach: 'email', email: 'on' }));
});

test('news waits for a mail server that is down', async () => {
  const { bo, request } = await setUp();
  routes.setMailDown(true);
  await request();
  await pass('30 seconds');
  routes.setMailDown(false);
  expect(mailsTo(bo)).toEqual([]);

  await pass('1 minute');

  expect(subjectsTo(bo)).toEqual(['Anna Alm asks for a swap']);
});
