/** The words of the inbox and of pushes. Free of zod, so any screen may import it. */
import type { Language } from './choices';
import { dayIn, shortDayFormat, timeIn } from './dateText';
import { phrasesIn, type AccountKind, type Forms, type Phrases } from './noticePhrases';
import type { InboxNotice, NoticeKind, Push } from './notifications';

export type Wording = Pick<Push, 'title' | 'body'>;

/** The names behind a notice's ids. Each is null where there is no id, or nobody behind it. */
export interface NoticeNames {
  actor: string | null;
  /** The session's, or those of a removal. */
  concept: string | null;
  /** The one whose concepts were removed, or who is away. */
  coach?: string | null;
  gym: { name: string; timezone: string } | null;
}

/** News of the reader's own sessions. */
export const calendarKinds: NoticeKind[] = [
  'assigned',
  'take_undone',
  'restored',
  'unassigned',
  'cancelled',
  'removed',
  'moved_without_plan',
  'moved',
  'swap_withdrawn',
  'excused',
  'restored_without_you',
  'swap_taken',
];

const fill = (template: string, values: Record<string, string | number>): string =>
  template.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));

/** Spinning · Tue 12 Jan 17:00 · Södermalm (was 18:00) */
function describeSession(
  { session, previousStart }: InboxNotice,
  { concept, gym }: NoticeNames,
  phrases: Phrases,
): string {
  if (!session || !gym?.name) return '';
  const day = (at: string): string => shortDayFormat(phrases.language)(dayIn(at, gym.timezone));
  const time = (at: string): string => timeIn(at, gym.timezone);
  const moment = (at: string): string => `${day(at)} ${time(at)}`;
  const text = [concept, moment(session.start), gym.name].join(' · ');
  if (!previousStart) return text;
  const before = (day(previousStart) === day(session.start) ? time : moment)(previousStart);
  return fill(phrases.movedSession, { session: text, before });
}

/** Mon 11 Jan – Sun 24 Jan */
const describeDays = ({ away }: InboxNotice, language: Language): string =>
  [...new Set(away ? [away.from, away.to] : [])]
    .map((day) => shortDayFormat(language)(day))
    .join(' – ');

const isAccountKind = (kind: NoticeKind): kind is AccountKind =>
  kind in phrasesIn.en.withoutSession;

type Part = InboxNotice['parts'][number];

const ownParts = ({ parts }: InboxNotice): Part[] =>
  parts.filter(({ kind }) => calendarKinds.includes(kind));

/** What the title says. Several kinds of news of one's own sessions read "changed 5 of yours". */
export function headlineOf(notice: InboxNotice): Part {
  const own = ownParts(notice);
  if (own.length < 2) return notice.parts[0] ?? notice;
  return { kind: 'moved', count: own.reduce((sum, { count }) => sum + count, 0) };
}

export function wordNotice(
  notice: InboxNotice,
  names: NoticeNames,
  reader: { id: string; language: Language },
): Wording {
  const phrases = phrasesIn[reader.language];
  const actor = names.actor ?? phrases.formerCoach;
  const values = {
    actor,
    coach: names.coach ?? phrases.formerCoach,
    concept: names.concept ?? '',
    days: describeDays(notice, reader.language),
  };
  if (isAccountKind(notice.kind)) {
    const { title, body } = phrases.withoutSession[notice.kind];
    return { title: fill(title, values), body: fill(body, values) };
  }
  const say = ([one, many]: Forms, count: number): string =>
    fill(count > 1 ? many : one, { count, actor });
  const titleOf = ({ kind, count }: Part): string => {
    if (isAccountKind(kind)) return fill(phrases.withoutSession[kind].title, values);
    const isOwnTake = kind === 'assigned' && notice.actorId === reader.id;
    const isTrade = kind === 'assigned' && notice.parts.some((part) => part.kind === 'traded_away');
    return say(phrases.titles[isOwnTake ? 'took' : isTrade ? 'traded' : kind], count);
  };

  const headline = headlineOf(notice);
  const session = describeSession(notice, names, phrases);
  const own = ownParts(notice);
  const phraseOf = (part: Part): string => {
    const forms = phrases.parts[part.kind];
    return forms ? say(forms, part.count) : titleOf(part);
  };
  const sentences = [
    ...(own.length > 1 ? own.map(phraseOf) : []),
    headline.count > 1 ? fill(phrases.firstSession, { session }) : session,
    ...notice.parts.slice(own.length || 1).map(phraseOf),
  ];
  return { title: titleOf(headline), body: sentences.join('. ') };
}

/** A message with no text is a photo. */
export function wordMessage(
  { channel, sender, text }: Record<'channel' | 'sender' | 'text', string>,
  language: Language,
): Wording {
  return { title: channel, body: `${sender}: ${text || phrasesIn[language].photo}` };
}
