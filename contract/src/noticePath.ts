/** What a notice opens. Free of zod, so any screen may import it. */
import type { InboxNotice, NoticeKind } from './notifications';

/** These ask the reader to take a session. */
export const askKinds: NoticeKind[] = ['tagged', 'coach_needed', 'swap_reminder'];

/** A path under /app/. */
export function noticePath({ id, kind, session, count }: InboxNotice): string {
  if (kind === 'backup_failed') return 'server';
  if (!session) return 'account';
  if (count <= 1 && kind !== 'removed') return `sessions/${session.id}`;
  return askKinds.includes(kind) ? 'openings' : `notifications/${id}`;
}
