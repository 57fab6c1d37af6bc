import type { InboxNotice } from '@inhopp/contract/notifications';
import type { NewNotice } from '../notifications/notify';

const mostUrgentFirst = [
  'assigned',
  'unassigned',
  'cancelled',
  'moved',
  'swap_taken',
  'swap_expired',
  'coach_left',
  'uncovered',
  'tagged',
  'coach_needed',
  'swap_reminder',
] as const satisfies InboxNotice['kind'][];

type Kind = (typeof mostUrgentFirst)[number];
type Subject = NonNullable<InboxNotice['session']>;

interface News {
  kind: Kind;
  session: Subject;
  actorId: string | null;
}

// Other news would only tell the actor what they just did.
const alsoToTheActor: Kind[] = ['assigned', 'coach_left', 'uncovered'];

const byUrgency = (a: News, b: News): number =>
  mostUrgentFirst.indexOf(a.kind) - mostUrgentFirst.indexOf(b.kind) ||
  Date.parse(a.session.start) - Date.parse(b.session.start);

/** Gathers the news of one action, so that each person gets one notification of it. */
export class Outbox {
  private readonly newsByUser = new Map<string, [News, ...News[]]>();

  constructor(private readonly actorId: string | null) {}

  tell(userIds: (string | null)[], kind: Kind, session: Subject, actorId = this.actorId): void {
    const news = { kind, session, actorId };
    for (const userId of userIds) {
      if (!userId || (userId === this.actorId && !alsoToTheActor.includes(kind))) continue;
      const earlier = this.newsByUser.get(userId);
      if (earlier) earlier.push(news);
      else this.newsByUser.set(userId, [news]);
    }
  }

  notices(): NewNotice[] {
    return [...this.newsByUser].map(([userId, news]) => {
      const [{ kind, actorId, session }] = news.sort(byUrgency);
      // Every less urgent kind is also about an uncovered session, so an alert counts them in.
      const counted = news.filter((item) => item.kind === kind || kind === 'uncovered');
      const count = new Set(counted.map((item) => item.session.id)).size;
      return { userId, kind, actorId, count, session };
    });
  }
}
