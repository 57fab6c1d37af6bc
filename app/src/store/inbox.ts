import { limits } from '@inhopp/contract/limits';
import type { InboxNotice, NoticeItem } from '@inhopp/contract/notifications';
import { notificationsApi } from '@/api/services/notifications';
import { definePages, defineResource } from './loader';
import { heldSessions, mergeList } from './sessions/table';

/** Newest first. */
export const inbox = definePages<InboxNotice>({
  name: 'notices',
  pageSize: limits.inboxPage,
  loadPage: (_, last) => notificationsApi.page(last?.id),
});

export const unreadNotices = defineResource({
  name: 'unreadNotices',
  live: true,
  load: notificationsApi.unread,
});

export interface NoticeSessions {
  notice: InboxNotice;
  /** A session that is `gone` has been deleted, or is at a gym that is not mine. */
  rows: (Omit<NoticeItem, 'session'> & { gone: boolean })[];
}

/** Keyed by the notice's id. */
export const noticeSessions = defineResource({
  name: 'noticeSessions',
  async load(id: string): Promise<NoticeSessions> {
    const asked = heldSessions();
    const { notice, items } = await notificationsApi.sessions(id);
    mergeList(
      items.flatMap(({ session }) => session ?? []),
      asked,
    );
    const known = items.filter(({ session, was }) => session ?? was);
    return { notice, rows: known.map(({ session, ...row }) => ({ ...row, gone: !session })) };
  },
});

export function showAsRead(ids: string[]): void {
  const read = new Set(ids);
  inbox.patch((held) => ({
    ...held,
    items: held.items.map((notice) => (read.has(notice.id) ? { ...notice, read: true } : notice)),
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
  const ids = inbox.peek()?.items.map(({ id }) => id) ?? [];
  if (!ids[0]) return;
  await notificationsApi.markRead(ids[0], true);
  showAsRead(ids);
}

export function dropNotices(ids: string[]): void {
  inbox.patch((held) => ({ ...held, items: held.items.filter(({ id }) => !ids.includes(id)) }));
  unreadNotices.invalidate();
}

export function putNotice(notice: InboxNotice): void {
  inbox.patch((held) =>
    held.items.some(({ id }) => id === notice.id)
      ? held
      : { ...held, items: [notice, ...held.items] },
  );
  unreadNotices.invalidate();
}
