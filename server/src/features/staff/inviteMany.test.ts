import { randomUUID } from 'node:crypto';
import { limits } from '@inhopp/contract/limits';
import { omit } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { passwordIn } from '../../../../dev/mailedPassword';
import { publicCalls, useServerWithMail } from '../../../test/auth';
import { makeChain } from '../../../test/chain';
import { formOf } from '../../../test/samples';
import { sql } from '../../platform/database/sql';

const { server, inbox } = await useServerWithMail();
const { logIn } = publicCalls(server);
const address = (domain = 'example.com') => `${randomUUID()}@${domain}`;
const newKey = () => ({ 'Idempotency-Key': randomUUID() });

async function makeOffice() {
  const chain = await makeChain(server);
  const { admin, gym } = chain;
  const form = (rows: string[], choices = {}) =>
    formOf(['Namn;E-post;Koncept;Gym;Mobil', ...rows].join('\n'), { gymId: gym.id, choices });
  const coach = async (email: string) =>
    (await admin.get('/admin/coaches')).find((each) => each.email === email);
  const untilState = (email: string, state: string | null) =>
    expect.poll(async () => (await coach(email)).inviteState, { timeout: 30_000 }).toBe(state);
  return { ...chain, form, coach, untilState };
}

test('the review says what becomes of each row, and saving does just that', async () => {
  const { admin, gym, otherGym, yoga, spinning, addMember, form, coach } = await makeOffice();
  const there = await addMember('Hugo Ek');
  const joins = await addMember('Omar Haddad', { gymIds: [otherGym.id] });
  const left = await addMember('Noah Lund');
  await admin.patch(`/admin/coaches/${left.id}`, { active: false });
  const stranger = (await makeChain(server)).admin;
  const email = address();
  const rows = [
    `Åsa Berg;${email};Yoga, Dans;;701740610`,
    `åsa berg;${email.toUpperCase()};Spinning;Solna`,
    `Bo Berg;${email}`,
    `Hugo Ek;${there.email}`,
    `Omar H;${joins.email};Yoga;;070-174 06 11`,
    `Noah Lund;${left.email};Yoga`,
    `Eva Lind;${stranger.email}`,
    `Ida Falk;${address()};;Kista`,
    `Hugo Ek;${address()}`,
  ];

  const preview = await admin.post('/admin/team/preview', form(rows));

  expect(preview.rows.map((row) => [row.status, ...row.problems.map(({ code }) => code)])).toEqual([
    ['new', 'unknown_concept'],
    ['duplicate', 'duplicate'],
    ['problem', 'email_repeated'],
    ['there'],
    ['joins'],
    ['deactivated'],
    ['problem', 'email_taken'],
    ['problem', 'unknown_gym'],
    ['new'],
  ]);
  expect(preview.rows.filter((row) => row.hasNamesake)).toMatchObject([{ line: 10 }]);
  expect(await admin.refusal('POST', '/admin/team', form(rows, { leaveOut: 2 }))).toMatchObject({
    code: 'rows_have_problems',
    line: 4,
  });
  expect(await admin.get('/admin/coaches')).toHaveLength(4);

  const saved = await admin.post('/admin/team', form(rows, { leaveOut: 3, language: 'sv' }));

  expect(saved).toMatchObject({ coachIds: { length: 2 }, joined: 1, leftOut: 3, byMail: true });
  expect(await coach(email)).toMatchObject({
    name: 'Åsa Berg',
    phone: '0701740610',
    sharesPhone: false,
    language: 'sv',
    role: 'coach',
    gymIds: [otherGym.id],
    conceptIds: [yoga.id, spinning.id],
  });
  expect(await joins.get('/me')).toMatchObject({
    name: 'Omar Haddad',
    phone: null,
    gymIds: [otherGym.id, gym.id],
  });
  expect((await logIn(joins.email)).status).toBe(200);
  expect(await coach(left.email)).toMatchObject({ active: false, conceptIds: left.conceptIds });
});

test('a name can be matched only to a gym that the admin runs', async () => {
  const { gym, otherGym, yoga, addMember, form } = await makeOffice();
  const guest = await addMember('Gustav', { gymIds: [gym.id, otherGym.id], adminGymIds: [gym.id] });
  const rows = [`Bo Ek;${address()};Jooga;Solna`];
  const matched = (id: string) => ({
    names: [
      { kind: 'gym', name: 'Solna', id },
      { kind: 'concept', name: 'Jooga', id: yoga.id },
    ],
  });
  const preview = (choices = {}) =>
    guest.refusal('POST', '/admin/team/preview', form(rows, choices));

  expect((await preview()).rows).toMatchObject([{ status: 'problem', gymIds: [] }]);
  expect((await preview(matched(otherGym.id))).status).toBe(404);
  expect((await preview(matched(gym.id))).rows).toMatchObject([
    { status: 'new', gymIds: [gym.id], conceptIds: [yoga.id], problems: [] },
  ]);
});

test('two admins and a repeat add and mail each coach once, who is asked to fill gaps', async () => {
  const { admin, yoga, addMember, addSession, form, untilState } = await makeOffice();
  const colleague = await addMember('Gustav Berg', { role: 'admin' });
  const hugo = await addMember('Hugo Ek');
  const gap = await addSession({ conceptId: yoga.id, coachId: hugo.id });
  await hugo.post(`/sessions/${gap.id}/swap`);
  const emails = [address(), address(), address(), address()];
  const rows = emails.map((email) => `Bo Ek;${email};Yoga`);
  const key = newKey();

  const [first, repeat, other] = await Promise.all(
    [admin, admin, colleague].map((each) => each.send('POST', '/admin/team', form(rows), key)),
  );

  expect(repeat.body).toEqual(first.body);
  expect([...first.body.coachIds, ...other.body.coachIds]).toHaveLength(4);
  for (const email of emails) {
    await untilState(email, null);
    const [mail, again] = inbox.messages.filter(({ to }) => to.includes(email));
    const { token } = await logIn(email, passwordIn(mail));
    expect(again).toBeUndefined();
    expect(await server.client(token).get('/notifications')).toMatchObject([
      { sessionIds: [gap.id] },
    ]);
  }
});

test('a list that passes the limit on accounts or on invites adds nobody', async () => {
  const { admin, otherGym, addMember, form } = await makeOffice();
  const omar = await addMember('Omar Haddad', { gymIds: [otherGym.id] });
  const rows = [`Omar Haddad;${omar.email}`, `Bo Ek;${address()}`, `Eva Ek;${address()}`];
  const { staff } = limits;
  Object.assign(limits, { staff: 3 });
  onTestFinished(() => void Object.assign(limits, { staff }));
  expect((await admin.refusal('POST', '/admin/team', form(rows))).code).toBe('limit_reached');

  await server.db.run(sql`
    update rate_limits set points = ${limits.newPasswordsPerHour - 1} where key like 'new-passwords:%'`);
  expect((await admin.refusal('POST', '/admin/team', form(rows))).status).toBe(429);
  expect(await admin.get('/admin/coaches')).toHaveLength(2);
  expect((await omar.get('/me')).gymIds).toEqual([otherGym.id]);
});

test('a refused address shows on its row, until Resend corrects it', async () => {
  const { admin, form, coach, untilState } = await makeOffice();
  const [good, bad, corrected] = [address(), address('example.invalid'), address()];
  const { coachIds } = await admin.post('/admin/team', form([`Bo Ek;${bad}`, `Eva Ek;${good}`]));
  await untilState(bad, 'failed');
  await untilState(good, null);

  const { slips } = await admin.post('/admin/team/slips', { coachIds });
  expect(slips).toMatchObject([{ email: bad }]);
  expect([(await coach(bad)).reach, (await coach(good)).reach]).toEqual(['none', 'email']);

  const resend = `/admin/coaches/${slips[0].id}/temporary-password`;
  await admin.post(resend);
  expect((await coach(bad)).inviteState).toBe('failed');
  await admin.post(resend, { email: corrected });
  expect((await coach(corrected)).inviteState).toBeNull();
});

test('a reminder waits for the mail server, and costs nobody a password that works', async () => {
  const { admin, form, untilState } = await makeOffice();
  const [early, late] = [address(), address()];
  await admin.post('/admin/team', form([`Bo Ek;${early}`, `Eva Ek;${late}`]));
  const [earlyMail, lateMail] = [await inbox.waitFor(early), await inbox.waitFor(late)];
  for (const email of [early, late]) await untilState(email, null);
  inbox.setDown(true);

  expect((await admin.post('/admin/team/remind')).coachIds).toHaveLength(2);

  for (const email of [early, late]) await untilState(email, 'delayed');
  expect((await logIn(early, passwordIn(earlyMail))).status).toBe(200);
  await server.db.run(sql`update waiting_invites set mail_at = now() where mail_at is not null`);
  inbox.setDown(false);
  const reminder = await inbox.waitFor(late);
  expect((await logIn(late, passwordIn(lateMail))).status).toBe(401);
  expect((await logIn(late, passwordIn(reminder))).status).toBe(200);
  expect((await logIn(early, passwordIn(earlyMail))).status).toBe(200);
  expect((await admin.post('/admin/team/remind')).coachIds).toEqual([]);
});

describe('without mail', () => {
  test.beforeAll(async () => {
    await server.stop();
    await server.start(omit(server.env, ['SMTP_URL']));
  });

  test('slips are given once, again only to a repeat, and are stored nowhere', async () => {
    const { admin, form, coach } = await makeOffice();
    const email = address();
    const saved = await admin.send('POST', '/admin/team', form([`Bo Ek;${email}`]), newKey());
    const { coachIds, byMail } = saved.body;
    expect([byMail, (await coach(email)).inviteState]).toEqual([false, 'needs_slip']);
    const key = newKey();
    const ask = async (headers = key) =>
      (await admin.send('POST', '/admin/team/slips', { coachIds }, headers)).body;

    const answer = await ask();

    expect(await ask()).toEqual(answer);
    expect(await ask(newKey())).toMatchObject({ slips: [], refused: [{ code: 'already_done' }] });
    const [{ temporaryPassword }] = answer.slips;
    const stored = await server.db.column(sql`
      select answer from idempotency_keys union all select data::text from pgboss.job
      union all select encode(sealed_answer, 'escape') from receipts`);
    expect(stored.join() + server.logs.join()).not.toContain(temporaryPassword);
    expect((await logIn(email, temporaryPassword)).status).toBe(200);
  });

  test("no slip opens another gym's admin, or an account that is in use", async () => {
    const { admin, gym, otherGym, addMember } = await makeOffice();
    const gymAdmin = await addMember('Gustav Berg', { role: 'admin' });
    const invite = (fields = {}) =>
      admin.post('/admin/coaches', { name: 'Bo', email: address(), gymIds: [gym.id], ...fields });
    const [unused, used] = [await invite(), await invite()];
    await invite({ gymIds: [gym.id, otherGym.id], adminGymIds: [otherGym.id] });
    await invite({ gymIds: [otherGym.id] });

    expect((await gymAdmin.post('/admin/team/remind')).coachIds).toHaveLength(2);
    const { coachIds } = await admin.post('/admin/team/remind');
    await logIn(used.user.email, used.temporaryPassword);

    expect(await gymAdmin.post('/admin/team/slips', { coachIds })).toMatchObject({
      slips: [{ id: unused.user.id }],
      refused: { length: 3 },
    });
    expect((await logIn(used.user.email, used.temporaryPassword)).status).toBe(200);
  });
});
