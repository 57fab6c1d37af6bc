import { randomUUID } from 'node:crypto';
import { limits } from '@inhopp/contract/limits';
import type { Push, Reach } from '@inhopp/contract/notifications';
import { appUrl } from '../../platform/appUrl';
import type { Caller } from '../../platform/callers';
import { sql } from '../../platform/database/sql';
import { composeMail } from '../../platform/mailLayout';
import { found } from '../../platform/problem';
import { rateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { findUser } from '../directory/users';
import { sendToDevice } from './devicePush';
import { devicesWhere } from './devices';
import { sendToUser } from './mail/send';
import { wording } from './mail/wording';
import { ownReach } from './reach';

// Leaves the mail its ten seconds before the app stops waiting.
const pushTimeoutMs = 4_500;

const limitTests = rateLimit('test notice', limits.testNoticesPerHour, 3600);

/** Tries the routes in the order that real news does, and says which one accepted the test. */
export async function sendTest(services: Services, caller: Caller): Promise<Reach> {
  const { db, log } = services;
  await limitTests(db, caller.id);
  const user = found(await findUser(db, caller.id));
  const { test, settings } = wording[user.language];

  const push: Push = { id: randomUUID(), ...test, subject: { test: true } };
  const devices = await devicesWhere(db, sql`s.user_id = ${user.id}`);
  const outcomes = await Promise.all(
    devices.map((device) =>
      sendToDevice(services, device, push, AbortSignal.timeout(pushTimeoutMs)).catch(
        (err: unknown) => log.warn({ err }, 'A test push failed'),
      ),
    ),
  );
  if (outcomes.includes('sent')) return 'push';

  if ((await ownReach(services, caller)).email === 'off') return 'none';
  const url = `${await appUrl(db, services, user.chainId)}/app/notification-settings`;
  const content = {
    subject: test.title,
    intro: test.body,
    button: { label: settings, url },
    notes: [],
  };
  return (await sendToUser(services, user.id, composeMail(user, content))) ? 'email' : 'none';
}
