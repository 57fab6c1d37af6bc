import { askKinds, noticePath } from '@inhopp/contract/noticePath';
import type { NoticeKind, Push, PushSubject } from '@inhopp/contract/notifications';
import type { Outcome } from '../../platform/push/sender';
import type { Services } from '../../platform/services';
import { dropDeadToken, setFailing, type StoredDevice } from './devices';

export interface UsersPush {
  userId: string;
  push: Push;
}

// A year's series would not fit in the services' 4,096 bytes. The inbox has them all.
const maxSessionIds = 20;

function shortened(subject: PushSubject): PushSubject {
  if (!('notice' in subject)) return subject;
  const { notice } = subject;
  return { notice: { ...notice, sessionIds: notice.sessionIds.slice(0, maxSessionIds) } };
}

/** Of these, only the latest about a session is worth a place on the lock screen. */
const replacing: NoticeKind[] = [...askKinds, 'request_moved', 'swap_taken', 'take_undone'];

/** A retry after a lost answer replaces its first copy, and a repeated ask the earlier one. */
function tagOf({ id, subject }: Push): string {
  const notice = 'notice' in subject ? subject.notice : undefined;
  return notice?.session && replacing.includes(notice.kind)
    ? `${notice.session.id}:${notice.count}`
    : id;
}

function pathOf(subject: PushSubject): string {
  if ('test' in subject) return 'notification-settings';
  if ('channelId' in subject) return `chat/${subject.channelId}?position=${subject.position}`;
  return noticePath(subject.notice);
}

/** One try, by the device's own service. What comes of it says whether the device still works. */
export async function sendToDevice(
  { db, log, pushSenders }: Services,
  device: StoredDevice,
  push: Push,
  signal: AbortSignal,
): Promise<Outcome> {
  const { platform, userId, unread } = device;
  const sender = pushSenders[platform];
  if (!sender) return { refused: `No push is set up for ${platform}` };
  const payload = {
    ...push,
    subject: shortened(push.subject),
    userId,
    unread,
    tag: tagOf(push),
    url: `/app/${pathOf(push.subject)}`,
  };
  const outcome = await sender.send(device, payload, signal).catch(async (error: unknown) => {
    await setFailing(db, device, true);
    throw error;
  });
  if (outcome === 'dead token') await dropDeadToken(db, device.token);
  else await setFailing(db, device, outcome !== 'sent');
  if (typeof outcome === 'object') log.warn({ reason: outcome.refused }, 'A push was refused');
  return outcome;
}
