import { limits } from '@inhopp/contract/limits';
import type { InboxNotice } from '@inhopp/contract/notifications';
import { notificationsApi } from '@/api/services/notifications';
import { onServerEvent } from '@/services/socket';
import { defineResource } from './loader';

export interface HeldInbox {
  /** Newest first. */
  notices: InboxNotice[];
  hasOlder: boolean;
}

const withPage = (newer: InboxNotice[], page: InboxNotice[]): HeldInbox => ({
  notices: [...newer, ...page],
  hasOlder: page.length === limits.inboxPage,
});

export const inbox = defineResource<HeldInbox>({
  name: 'inbox',
  // Fetches as far down as the reader has come, so that a refresh never moves the list.
  async load(_, previous) {
    let held = withPage([], await notificationsApi.page());
    while (previous && held.hasOlder && held.notices.length < previous.notices.length) {
      held = withPage(held.notices, await notificationsApi.page(held.notices.at(-1)?.id));
    }
    return held;
  },
  storedPart: (held) =>
    held.notices.length > limits.inboxPage
      ? withPage([], held.notices.slice(0, limits.inboxPage))
      : held,
});

export const unreadNotices = defineResource({
  name: 'unreadNotices',
  load: notificationsApi.unread,
});

export async function loadOlderNotices(): Promise<void> {
  const before = inbox.peek()?.notices.at(-1)?.id;
  const page = await notificationsApi.page(before);
  inbox.patch((held) => {
    const end = held.notices.findIndex(({ id }) => id === before) + 1;
    return end ? withPage(held.notices.slice(0, end), page) : held;
  });
}

function showAsRead(ids: string[]): void {
  const read = new Set(ids);
  inbox.patch((held) => ({
    ...held,
    notices: held.notices.map((notice) =>
      read.has(notice.id) ? { ...notice, read: true } : notice,
    ),
  }));
  unreadNotices.invalidate();
}

/** Should it fail, the notice simply stays unread. */
export function markNoticeRead({ id, read }: InboxNotice): void {
  if (read) return;
  notificationsApi.markRead(id, false).then(
    () => showAsRead([id]),
    () => undefined,
  );
}

export async function markInboxRead(): Promise<void> {
  const ids = inbox.peek()?.notices.map(({ id }) => id) ?? [];
  if (!ids[0]) return;
  await notificationsApi.markRead(ids[0], true);
  showAsRead(ids);
}

onServerEvent('notification', ({ notification }) => {
  inbox.patch((held) =>
    held.notices.some(({ id }) => id === notification.id)
      ? held
      : { ...held, notices: [notification, ...held.notices] },
  );
  unreadNotices.invalidate();
});
onServerEvent('notifications_read', ({ ids }) => showAsRead(ids));
