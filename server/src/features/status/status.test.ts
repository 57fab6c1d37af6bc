import { once } from 'node:events';
import { request } from 'node:http';
import { readFileSync } from 'node:fs';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { loopbackCertificate } from '../../../../dev/loopbackCertificate';
import { startMailSink } from '../../../../dev/mailSink';
import { makeChain, password } from '../../../test/chain';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';

const sink = await startMailSink();
const server = useServer(() => ({ SMTP_URL: sink.url }));
afterAll(() => sink.stop());

/** As the app does when it opens. `fetch` cannot set `Host`. */
async function openApp({ token }: { token?: string }, headers: object) {
  const options = { method: 'POST', headers: { Authorization: `Bearer ${token}`, ...headers } };
  const [response] = await once(
    request(`${server.url}/auth/socket-ticket`, options).end(),
    'response',
  );
  response.resume();
}

test('reports how the server is set up', async () => {
  const { admin } = await makeChain(server);
  const embedded = !server.env.DATABASE_URL;
  expect(await admin.get('/admin/status')).toMatchObject({
    address: server.url,
    https: 'local',
    mail: 'on',
    push: { ios: false, android: false },
    backup: { state: embedded ? 'on' : 'external', latest: null, keep: 7 },
    disk: embedded ? { freeBytes: expect.any(Number) } : null,
  });
});

test("links lead to where the chain's admins reach the app, and nobody else can move them", async () => {
  const { admin, gym, addMember } = await makeChain(server);
  const address = async () => (await admin.get('/admin/status')).address;

  await openApp(admin, { Host: '192.168.1.20:3000' });
  expect(await admin.get('/admin/status')).toMatchObject({
    address: 'http://192.168.1.20:3000',
    https: 'off',
  });
  await openApp(admin, { Host: 'old.example', 'X-Forwarded-Proto': 'https' });
  expect(await address()).toBe('https://old.example');
  // A proxy that passes on neither the host nor the scheme.
  await openApp(admin, { Origin: 'https://puls.example', 'Sec-Fetch-Site': 'same-origin' });

  const elsewhere = { Host: 'other.example', Origin: 'https://other.example' };
  await openApp(await addMember('Maja Lind'), elsewhere);
  await openApp({ token: 'unknown' }, elsewhere);
  await openApp((await makeChain(server)).admin, elsewhere);
  await openApp(admin, { Origin: 'https://other.example', 'Sec-Fetch-Site': 'cross-site' });
  await openApp(admin, { Host: '192.168.1.20:3000' });
  expect(await address()).toBe('https://puls.example');

  await admin.post('/admin/coaches', { name: 'Omar', email: 'omar@example.com', gymIds: [gym.id] });
  expect((await sink.waitFor('omar@example.com')).text).toContain('https://puls.example/app/');
  expect(await admin.post('/admin/status/test-mail')).toEqual({ outcome: 'sent' });
  expect((await sink.waitFor(admin.email)).text).toContain('https://puls.example/app/');

  await server.restartWith({ PUBLIC_URL: 'https://set.example' });
  expect(await address()).toBe('https://set.example');
});

test("behind a local proxy, one address's burst locks nobody else out", async () => {
  const { email } = (await makeChain(server)).admin;
  const logInFrom = async (forwardedFor: string) =>
    (
      await server
        .client()
        .send('POST', '/auth/login', { email, password }, { 'X-Forwarded-For': forwardedFor })
    ).status;

  expect(await logInFrom('203.0.113.7')).toBe(200);
  await server.db.run(sql`update rate_limits set points = 3000 where key like 'address%'`);
  expect(await logInFrom('203.0.113.7')).toBe(429);
  expect(await logInFrom('203.0.113.9, 203.0.113.7')).toBe(429);
  expect(await logInFrom('203.0.113.8')).toBe(200);
});

test('a mail login is never sent in the clear unless the address says so', async () => {
  const { admin, gym } = await makeChain(server);
  const logins: unknown[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ password }, _session, done) => (logins.push(password), done(new Error('Wrong'))),
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as { port: number };
  const SMTP_URL = `smtp://gym:p%40ss@127.0.0.1:${port}`;
  const outcome = async () => (await admin.post('/admin/status/test-mail')).outcome;

  await server.restartWith({ SMTP_URL });
  const invite = { name: 'Sara', email: 'sara@example.com', gymIds: [gym.id] };
  expect(await admin.post('/admin/coaches', invite)).toMatchObject({ delivery: 'mail_failed' });
  expect((await admin.get('/admin/status')).mail).toBe('failing');
  expect(await outcome()).toBe('no_tls');
  expect(logins).toEqual([]);

  await server.stop();
  await server.start({ ...server.env, SMTP_URL: `${SMTP_URL}?requireTLS=false` });
  expect(await outcome()).toBe('wrong_login');
  expect(logins).toEqual(['p@ss']);

  await new Promise((closed) => smtp.close(() => closed(undefined)));
  expect(await outcome()).toBe('unreachable');
});

test.each([
  ['smtp', false],
  ['smtps', true],
])(
  'an invite reaches a mail server that requires TLS and a login, by %s://',
  async (scheme, secure) => {
    const { admin, gym } = await makeChain(server);
    const pem = readFileSync(loopbackCertificate());
    const strict = await startMailSink(0, {
      secure,
      key: pem,
      cert: pem,
      disabledCommands: [],
      onAuth: ({ username, password }, session, done) =>
        done(null, { user: session.secure && password === 'p@ss:1' && username }),
    });
    onTestFinished(strict.stop);
    const email = `${scheme}@example.com`;
    await server.restartWith({
      SMTP_URL: strict.url.replace('smtp://', `${scheme}://gym%40puls.example:p%40ss%3A1@`),
    });

    await admin.post('/admin/coaches', { name: 'Sara', email, gymIds: [gym.id] });

    expect((await strict.waitFor(email)).from).toContain('gym@puls.example');
  },
);
