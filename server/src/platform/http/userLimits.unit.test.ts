import { setImmediate } from 'node:timers/promises';
import { calls } from '@inhopp/contract/calls';
import { limits } from '@inhopp/contract/limits';
import { expect, test } from 'vitest';
import { withinUserLimits } from './userLimits';

test.each([
  ['GET /plans', limits.callsAtOnce],
  ['POST /uploads', limits.uploadsAtOnce],
])('of one user’s %s, %i run at once, more wait, and the rest are refused', async (key, atOnce) => {
  let [started, finish] = [0, () => {}];
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const call = (id: string, work: () => Promise<unknown>) =>
    withinUserLimits({ id, role: 'coach' }, calls[key], { method: 'GET' } as never, work);
  const slow = () => (started++, finished);

  const flood = Array.from({ length: atOnce + limits.callsWaiting }, () => call('maja', slow));
  await expect(call('maja', slow)).rejects.toMatchObject({ status: 429 });
  expect(await call('omar', async () => 'served')).toBe('served');
  await setImmediate();
  expect(started).toBe(atOnce);

  finish();
  await Promise.all(flood);
  expect(started).toBe(flood.length);
});
