import { chunk, clamp, partition } from 'es-toolkit';
import { appUrl } from '../../../platform/appUrl';
import type { Chore } from '../../../platform/chores';
import type { Services } from '../../../platform/services';
import { conceptsOf } from '../../directory/concepts';
import { gymsOf } from '../../directory/gyms';
import { findUser } from '../../directory/users';
import { composeNoticeMail } from './compose';
import {
  claimUser,
  dropPending,
  dropUnmailable,
  pendingFor,
  tryAgainIn,
  usersDue,
  type PendingNotice,
} from './pending';
import { sendToUser } from './send';
import { stillTrue, wantedFacts } from './stillTrue';

// Mail servers limit how many connections one sender has open.
const concurrency = 3;
// A stopping server waits for the round, so those who are left wait for the next.
const roundMs = 5_000;
const secondsBetweenMails = 600;
const recheckSeconds = 30;

const ageInSeconds = ({ notice }: PendingNotice): number =>
  (Date.now() - Date.parse(notice.createdAt)) / 1000;

/** A request that is withdrawn and made again within the hour keeps its notice, so that one waits. */
const isSettled = (untrue: PendingNotice): boolean =>
  wantedFacts(untrue).length === 0 || ageInSeconds(untrue) > 3600;

/** As long as the newest notice has waited, so the wait doubles: from a minute up to an hour. */
const retrySeconds = (notices: PendingNotice[]): number =>
  clamp(Math.min(...notices.map(ageInSeconds)), 60, 3600);

/** One mail with all that the user has not seen, and that is still true. */
async function mailUser(services: Services, userId: string): Promise<void> {
  const { db } = services;
  const unseen = await pendingFor(services, userId);
  const [current, others] = partition(unseen, (pending) => stillTrue([pending], userId).length > 0);
  await dropPending(db, others.filter(isSettled));
  const isDue = current.some((pending) => pending.isDue);
  const unsubscribeToken = await claimUser(
    db,
    userId,
    isDue ? secondsBetweenMails : recheckSeconds,
  );
  const user = isDue && unsubscribeToken && (await findUser(db, userId));
  if (!user) return;

  const mail = composeNoticeMail(stillTrue(unseen, userId), {
    user,
    unsubscribeToken,
    gyms: await gymsOf(db, user.chainId),
    concepts: await conceptsOf(db, user.chainId),
    url: await appUrl(db, services, user.chainId),
  });
  if (await sendToUser(services, userId, mail)) await dropPending(db, current);
  else await tryAgainIn(db, userId, retrySeconds(current));
}

async function mailUnseenNotices(services: Services): Promise<void> {
  const endsAt = Date.now() + roundMs;
  await dropUnmailable(services);
  for (const userIds of chunk(await usersDue(services), concurrency)) {
    await Promise.all(userIds.map((userId) => mailUser(services, userId)));
    if (Date.now() > endsAt) return;
  }
}

export const mailChore: Chore = {
  name: 'mail unseen notifications',
  everySeconds: 5,
  run: mailUnseenNotices,
};
