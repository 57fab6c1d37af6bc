/** What a notice opens. Free of zod, so any screen may import it. */
import type { InboxNotice, NoticeKind } from './notifications';

/** These ask the reader to take a session. */
export const askKinds: NoticeKind[] = ['trade_offered', 'tagged', 'coach_needed', 'swap_reminder'];

type Target =
  | { page: 'server-status' | 'account' | 'openings' | 'time-away' }
  | { page: 'sessions' | 'notifications' | 'coach'; id: string };

export function noticeTarget({ id, kind, session, count, removal, away }: InboxNotice): Target {
  if (kind === 'backup_failed') return { page: 'server-status' };
  if (removal && kind === 'coach_lost_concepts') return { page: 'coach', id: removal.coachId };
  if (kind === 'away_entered' || kind === 'away_ended') return { page: 'time-away' };
  if (away && !session) return { page: 'coach', id: away.coachId };
  if (!session) return { page: 'account' };
  // The session may be deleted, or now at a gym that is not the reader's.
  const mayBeGone = kind === 'removed' || kind === 'unassigned';
  if (count <= 1 && !mayBeGone) return { page: 'sessions', id: session.id };
  return askKinds.includes(kind) ? { page: 'openings' } : { page: 'notifications', id };
}

/** A path under /app/. */
export function noticePath(notice: InboxNotice): string {
  const target = noticeTarget(notice);
  return 'id' in target ? `${target.page}/${target.id}` : target.page;
}
