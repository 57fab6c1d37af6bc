import type { Concept, Gym, User } from '@inhopp/contract/directory';
import { noticePath } from '@inhopp/contract/noticePath';
import { wordNotice, type Wording } from '@inhopp/contract/noticeWording';
import type { InboxNotice, NoticeKind } from '@inhopp/contract/notifications';
import { groupBy, sortBy } from 'es-toolkit';
import type { Mail } from '../../../platform/mail';
import { composeMail, type MailSection } from '../../../platform/mailLayout';
import type { Fact } from './stillTrue';
import { wording } from './wording';

interface MailContext {
  user: User;
  gyms: Gym[];
  concepts: Concept[];
  /** The origin of the app. */
  url: string;
  unsubscribeToken: string;
}

// Gmail cuts a mail off at about 100 kB.
const maxLinksPerSection = 200;

/** The reader knows these sessions by the time that they had, wherever they went afterwards. */
const leftTheCalendar: NoticeKind[] = ['unassigned', 'cancelled', 'removed', 'excused'];

/** The fact as a notice of its own, so that it gets the inbox's words and link. */
function asNotice({ source: { notice }, kind, item }: Fact): InboxNotice {
  if (!item) return { ...notice, kind, session: null };
  const { id, was, session: now } = item;
  const shown = leftTheCalendar.includes(kind) ? (was ?? now) : (now ?? was);
  return {
    ...notice,
    kind,
    count: 1,
    parts: [],
    session: shown ? { ...shown, id } : null,
    previousStart: was && was.start !== shown?.start ? was.start : null,
  };
}

/** A notice has one actor, but who asks or steps in is each session's coach as it is now. */
const actorOf = ({ kind, item, source }: Fact): string | null =>
  kind === 'tagged' || kind === 'swap_taken' ? (item?.coach ?? null) : source.actor;

/** What tells a session that was got in a trade from one that was assigned. */
const tradeParts = ({ source }: Fact): InboxNotice['parts'] =>
  source.notice.parts.filter(({ kind }) => kind === 'traded_away');

function sectionOf(facts: Fact[], { user, gyms, concepts, url }: MailContext): MailSection {
  const [first] = facts as [Fact];
  const word = (notice: InboxNotice): Wording => {
    const { session } = notice;
    if (!session) return wordNotice(notice, first.source, user);
    const gym = gyms.find(({ id }) => id === session.gymId) ?? null;
    const concept = concepts.find(({ id }) => id === session.conceptId)?.name ?? null;
    return wordNotice(notice, { actor: actorOf(first), gym, concept }, user);
  };
  const notices = sortBy(facts.map(asNotice), [({ session }) => session?.start]);
  const links = notices.slice(0, maxLinksPerSection).map((notice) => ({
    label: word(notice).body,
    url: `${url}/app/${noticePath(notice)}`,
  }));
  const leftOut = notices.length - links.length;
  if (leftOut > 0)
    links.push({ label: wording[user.language].more(leftOut), url: `${url}/app/inbox` });
  const parts = [{ kind: first.kind, count: facts.length }, ...tradeParts(first)];
  return { heading: word({ ...asNotice(first), parts }).title, links };
}

export function composeNoticeMail(facts: Fact[], context: MailContext): Mail {
  const { user, url, unsubscribeToken } = context;
  const words = wording[user.language];
  const groups = groupBy(facts, (fact) =>
    fact.item ? `${fact.kind} ${actorOf(fact)} ${tradeParts(fact).length}` : fact.source.notice.id,
  );
  const sections = Object.values(groups).map((group) => sectionOf(group, context));
  const [first = '', ...others] = sections.map(({ heading }) => heading);
  const mail = composeMail(user, {
    subject: others.length > 0 ? words.headingOfMany : first,
    intro: words.intro,
    sections,
    notes: [words.why],
    footLink: { label: words.settings, url: `${url}/app/notification-settings` },
  });
  const headers = {
    'List-Unsubscribe': `<${url}/unsubscribe?token=${unsubscribeToken}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
  if (others.length > 0) return { ...mail, headers, subject: words.subjectOfMany(first) };
  // A lock screen shows little more than the subject.
  const onlySession = facts.length === 1 && facts[0]?.item && sections[0]?.links[0]?.label;
  return { ...mail, headers, subject: onlySession ? `${first}: ${onlySession}` : first };
}
