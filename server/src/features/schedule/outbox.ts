import { calendarKinds } from '@inhopp/contract/noticeWording';
import {
  noticeKinds,
  type InboxNotice,
  type NoticeItem,
  type NoticeKind,
} from '@inhopp/contract/notifications';
import { countBy, pick, union, uniq, uniqBy } from 'es-toolkit';
import type { NewNotice } from '../notifications/storeNotices';
import { byStart } from './storedSessions';

type Subject = NonNullable<InboxNotice['session']>;

interface Details extends Pick<NoticeItem, 'was'> {
  /** Whom the notice names, where that is not the one who acted. */
  actorId?: string | null;
  /** It is a side effect, which the one who acted cannot know of. */
  alsoToActor?: boolean;
}

interface News extends Details {
  /** The same for all who are told it. */
  number: number;
  kind: NoticeKind;
  session: Subject;
}

type AwayNews = Pick<NewNotice, 'kind' | 'away'>;

// Other news would only tell the actor what they just did.
const toldToActor: NoticeKind[] = ['assigned', 'coach_left', 'uncovered'];

const bySessionStart = (a: News, b: News): number => byStart(a.session, b.session);

const byUrgency = (a: News, b: News): number =>
  noticeKinds.indexOf(a.kind) - noticeKinds.indexOf(b.kind) || bySessionStart(a, b);

function toNotice(userIds: string[], all: [News, ...News[]], also?: AwayNews): NewNotice {
  const [mostUrgent] = all.sort(byUrgency);
  const news = uniqBy(all, ({ session }) => session.id);
  const counts = countBy(news, ({ kind }) => kind);
  const parts = uniq(news.map(({ kind }) => kind)).map((kind) => ({ kind, count: counts[kind] }));
  news.sort(bySessionStart);
  return {
    userIds,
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
  private count = 0;

  constructor(private readonly actorId: string | null) {}

  tell(userIds: (string | null)[], kind: NoticeKind, session: Subject, details?: Details): void {
    const news = { number: this.count++, kind, session, actorId: this.actorId, ...details };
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

  /** Those who have the same news share a notice. */
  notices(): NewNotice[] {
    const { newsByUser, awayByUser, actorId } = this;
    const notices = new Map<string, NewNotice>();
    for (const userId of union([...newsByUser.keys()], [...awayByUser.keys()])) {
      const [news, away] = [newsByUser.get(userId), awayByUser.get(userId)];
      const key = JSON.stringify([news?.map(({ number }) => number), away]);
      const shared = notices.get(key);
      const userIds = [userId];
      if (shared) shared.userIds.push(userId);
      else if (news) notices.set(key, toNotice(userIds, news, away));
      else if (away) notices.set(key, { ...away, userIds, actorId, session: null, count: 1 });
    }
    return [...notices.values()];
  }
}
