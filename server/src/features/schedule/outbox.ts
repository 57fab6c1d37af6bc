import { calendarKinds } from '@inhopp/contract/noticeWording';
import {
  noticeKinds,
  type InboxNotice,
  type NoticeItem,
  type NoticeKind,
} from '@inhopp/contract/notifications';
import { countBy, pick, uniq, uniqBy } from 'es-toolkit';
import type { NewNotice } from '../notifications/storeNotices';

type Subject = NonNullable<InboxNotice['session']>;

interface Details extends Pick<NoticeItem, 'was'> {
  /** Whom the notice names, where that is not the one who acted. */
  actorId?: string | null;
  /** It is a side effect, which the one who acted cannot know of. */
  alsoToActor?: boolean;
}

interface News extends Details {
  kind: NoticeKind;
  session: Subject;
}

type AwayNews = Pick<NewNotice, 'kind' | 'away'>;

// Other news would only tell the actor what they just did.
const toldToActor: NoticeKind[] = ['assigned', 'coach_left', 'uncovered'];

const byStart = (a: News, b: News): number =>
  Date.parse(a.session.start) - Date.parse(b.session.start);

const byUrgency = (a: News, b: News): number =>
  noticeKinds.indexOf(a.kind) - noticeKinds.indexOf(b.kind) || byStart(a, b);

function toNotice(userId: string, all: [News, ...News[]], also?: AwayNews): NewNotice {
  const [mostUrgent] = all.sort(byUrgency);
  const news = uniqBy(all, ({ session }) => session.id);
  const counts = countBy(news, ({ kind }) => kind);
  const parts = uniq(news.map(({ kind }) => kind)).map((kind) => ({ kind, count: counts[kind] }));
  news.sort(byStart);
  return {
    userId,
    kind: mostUrgent.kind,
    actorId: mostUrgent.actorId ?? null,
    session: (news.find(({ kind }) => calendarKinds.includes(kind)) ?? mostUrgent).session,
    count: news.length,
    parts: also ? [...parts, { kind: also.kind, count: 1 }] : parts,
    away: also?.away ?? null,
    items: news.map(({ kind, session, was }) => ({
      id: session.id,
      kind,
      was: was && pick(was, ['gymId', 'conceptId', 'room', 'date', 'start', 'end']),
    })),
  };
}

/** Gathers the news of one action, so that each person gets one notification with all of theirs. */
export class Outbox {
  private readonly newsByUser = new Map<string, [News, ...News[]]>();
  private readonly awayByUser = new Map<string, AwayNews>();

  constructor(private readonly actorId: string | null) {}

  tell(userIds: (string | null)[], kind: NoticeKind, session: Subject, details?: Details): void {
    const news = { kind, session, actorId: this.actorId, ...details };
    const { alsoToActor = toldToActor.includes(kind) } = news;
    for (const userId of userIds) {
      if (!userId || (userId === this.actorId && !alsoToActor)) continue;
      const earlier = this.newsByUser.get(userId);
      if (earlier) earlier.push(news);
      else this.newsByUser.set(userId, [news]);
    }
  }

  tellOfTimeAway(userIds: string[], news: AwayNews): void {
    for (const userId of userIds) if (userId !== this.actorId) this.awayByUser.set(userId, news);
  }

  notices(): NewNotice[] {
    const { newsByUser, awayByUser, actorId } = this;
    const ofSessions = [...newsByUser].map(([userId, news]) =>
      toNotice(userId, news, awayByUser.get(userId)),
    );
    const others = [...awayByUser]
      .filter(([userId]) => !newsByUser.has(userId))
      .map(([userId, news]) => ({ ...news, userId, actorId, session: null, count: 1 }));
    return [...ofSessions, ...others];
  }
}
