import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  demoPassword,
  emailOf,
  suggestedLogins,
  type FirstName,
} from '../../dev/demo/content/people';
import { seedDemo } from '../../dev/demo/seed';
import { startMailSink } from '../../dev/mailSink';
import { sql } from '../src/platform/database/sql';
import { useServer } from './server';

const mail = await startMailSink();
const server = useServer(() => ({ SMTP_URL: mail.url }));
let demo: Awaited<ReturnType<typeof seedDemo>>;
beforeAll(async () => {
  demo = await seedDemo({ url: server.url, db: server.db, mail });
});
afterAll(() => mail.stop());

async function signIn(name: FirstName) {
  const credentials = { email: emailOf(name), password: demoPassword };
  return server.client((await server.client().post('/auth/login', credentials)).token);
}

test.each(suggestedLogins)('%s signs in and finds something on every screen', async (name) => {
  const coach = await signIn(name);

  for (const path of [
    '/me/upcoming',
    '/me/openings',
    '/plans',
    '/bank',
    '/events',
    '/notifications',
  ]) {
    expect(await coach.get(path), path).not.toEqual([]);
  }
  expect((await coach.get('/channels')).some(({ unread }) => unread > 0)).toBe(true);
});

test('every gym has a full week with a gap, and the first has sessions in every state', async () => {
  const maja = await signIn('Maja');
  const { gymIds } = await maja.get('/me');

  const weeks = await Promise.all(
    gymIds.map((id) => maja.get(`/sessions?gymId=${id}&from=${demo.day(0)}&to=${demo.day(6)}`)),
  );

  expect(await maja.get('/admin/coaches')).toHaveLength(25);
  expect(weeks.map((week) => week.length)).toEqual([42, 35, 35]);
  expect(weeks.map((week) => week.filter(({ status }) => status === 'unstaffed').length)).toEqual([
    2, 1, 1,
  ]);
  expect(new Set(weeks[0].map(({ status }) => status)).size).toBe(4);
  expect(weeks[0].some(({ planSummary }) => planSummary)).toBe(true);
});

test('the suggested logins have been asked by name, and one is offered a trade', async () => {
  const asked = await server.db.all(sql`
    select u.name, w.in_return_id is not null as is_trade
    from swaps w join users u on u.id = any(w.to_user_ids) where w.status = 'open' order by u.name`);

  expect(asked).toEqual([
    { name: 'Hugo Ek', isTrade: true },
    { name: 'Maja Lind', isTrade: false },
    { name: 'Sara Nouri', isTrade: false },
  ]);
});

test('the spinning channel has an image, a taken swap and an open one', async () => {
  const maja = await signIn('Maja');
  const channel = (await maja.get('/channels')).find(({ name }) => name === 'Spinning');

  const messages = await maja.get(`/channels/${channel.id}/messages`);

  expect(messages.some(({ imageId }) => imageId)).toBe(true);
  expect(messages.flatMap(({ swap }) => swap?.status ?? [])).toEqual(['taken', 'open']);
});
