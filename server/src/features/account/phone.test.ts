import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { useServer } from '../../../test/server';

const server = useServer();
const phone = '070-174 06 10';

test('my own admins see my number, and others only once I share it', async () => {
  const { admin, addMember, otherGym, spinning } = await makeChain(server);
  const [maja, hugo] = [await addMember('Maja Lind'), await addMember('Hugo Ek')];
  const adminElsewhere = await addMember('Sam Solna', { role: 'admin', gymIds: [otherGym.id] });
  const seen = () =>
    Promise.all(
      [admin, hugo, adminElsewhere].map((each) => each.get(`/channels/${spinning.id}/phones`)),
    );
  const shown = [{ userId: maja.id, phone }];

  expect(await maja.patch('/me', { phone })).toMatchObject({ phone, sharesPhone: false });
  expect(await seen()).toEqual([shown, [], []]);
  expect(await admin.get('/admin/coaches')).toContainEqual(
    expect.objectContaining({ id: maja.id, phone }),
  );

  await maja.patch('/me', { sharesPhone: true });
  expect(await seen()).toEqual([shown, shown, shown]);
  expect(await maja.patch('/me', { phone: '' })).toMatchObject({ phone: null });
  expect(await seen()).toEqual([[], [], []]);
});

test('a number is kept as it is written, and anything else is refused', async () => {
  const { admin } = await makeChain(server);
  const saved = async (typed: string) => (await admin.patch('/me', { phone: typed })).phone;

  expect(await saved(' +46 (0)70 174 06 10 ')).toBe('+46 (0)70 174 06 10');
  expect(await saved('\u202a070\u2011174\u00a006\u00a010\u202c')).toBe(phone);
  for (const typed of ['ask me', '112', '070;1740610', '*21*0701740610#', '1'.repeat(16)])
    expect((await admin.send('PATCH', '/me', { phone: typed })).status).toBe(400);
  expect(await admin.get('/me')).toMatchObject({ phone });
});
