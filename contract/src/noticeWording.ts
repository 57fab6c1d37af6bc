/** The words of the inbox and of pushes. Free of zod, so any screen may import it. */
import type { Language } from './choices';
import type { InboxNotice, Push } from './notifications';

export type Wording = Pick<Push, 'title' | 'body'>;

/** The names behind a notice's ids. Each is null where there is no id, or nobody behind it. */
export interface NoticeNames {
  actor: string | null;
  concept: string | null;
  gym: { name: string; timezone: string } | null;
}

interface Phrases {
  locale: string;
  formerCoach: string;
  photo: string;
  firstSession: string;
  twoStepOff: Wording;
  /** `took` is an `assigned` by oneself. */
  titles: Record<
    Exclude<InboxNotice['kind'], 'two_step_off'> | 'took',
    [one: string, many: string]
  >;
}

const en: Phrases = {
  locale: 'en-GB',
  formerCoach: 'Former coach',
  photo: 'Image',
  firstSession: 'First: {session}',
  twoStepOff: {
    title: 'Two-step verification is off',
    body: 'An admin turned it off for you. You can turn it on again under Account.',
  },
  titles: {
    took: ['You are the coach', 'You are the coach of {count} sessions'],
    assigned: ['{actor} assigned you a session', '{actor} assigned you {count} sessions'],
    unassigned: ['{actor} took you off a session', '{actor} took you off {count} sessions'],
    moved: ['{actor} changed your session', '{actor} changed {count} of your sessions'],
    cancelled: ['Your session is cancelled', '{count} of your sessions are cancelled'],
    swap_taken: ['{actor} steps in for you', '{actor} steps in for {count} of your sessions'],
    tagged: ['{actor} asks for a swap', '{actor} asks for {count} swaps'],
    coach_needed: ['A session needs a coach', '{count} sessions need a coach'],
    swap_reminder: ['A swap is still open', '{count} swaps are still open'],
    uncovered: ['A session is not covered', '{count} sessions are not covered'],
    swap_expired: ['Nobody took the swap', '{count} swaps were not taken'],
    coach_left: ['{actor} leaves a session unstaffed', '{actor} leaves {count} sessions unstaffed'],
  },
};

const sv: Phrases = {
  locale: 'sv-SE',
  formerCoach: 'Tidigare instruktör',
  photo: 'Bild',
  firstSession: 'Det första: {session}',
  twoStepOff: {
    title: 'Tvåstegsverifieringen är avstängd',
    body: 'En admin stängde av den åt dig. Du kan slå på den igen under Konto.',
  },
  titles: {
    took: ['Passet är ditt', '{count} pass är dina'],
    assigned: ['{actor} gav dig ett pass', '{actor} gav dig {count} pass'],
    unassigned: ['{actor} tog bort dig från ett pass', '{actor} tog bort dig från {count} pass'],
    moved: ['{actor} ändrade ditt pass', '{actor} ändrade {count} av dina pass'],
    cancelled: ['Ditt pass är inställt', '{count} av dina pass är inställda'],
    swap_taken: ['{actor} hoppar in för dig', '{actor} hoppar in på {count} av dina pass'],
    tagged: ['{actor} söker vikarie', '{actor} söker vikarie till {count} pass'],
    coach_needed: ['Ett pass saknar instruktör', '{count} pass saknar instruktör'],
    swap_reminder: ['Vikarie söks fortfarande', 'Vikarie söks fortfarande till {count} pass'],
    uncovered: ['Ett pass behöver bemannas', '{count} pass behöver bemannas'],
    swap_expired: ['Ingen vikarie tog passet', '{count} pass blev utan vikarie'],
    coach_left: [
      '{actor} lämnar ett pass utan instruktör',
      '{actor} lämnar {count} pass utan instruktör',
    ],
  },
};

const phrasesIn: Record<Language, Phrases> = { en, sv };

const fill = (template: string, values: Record<string, string | number>): string =>
  template.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));

type Clock = Record<'day' | 'time', Intl.DateTimeFormat>;

// Making a format costs about a hundred times as much as using one.
const clocks: Record<string, Clock> = {};
const clockFor = (locale: string, timeZone: string): Clock =>
  (clocks[`${locale} ${timeZone}`] ??= {
    day: new Intl.DateTimeFormat(locale, {
      timeZone,
      weekday: 'short',
      day: 'numeric',
      month: 'short',
    }),
    time: new Intl.DateTimeFormat(locale, { timeZone, hour: '2-digit', minute: '2-digit' }),
  });

/** Spinning · Tue 12 Jan 18:00 · Södermalm */
function describeSession(start: Date, { concept, gym }: NoticeNames, locale: string): string {
  if (!gym?.name) return '';
  const { day, time } = clockFor(locale, gym.timezone);
  const when = `${day.format(start).replace(/[.,]/g, '')} ${time.format(start)}`;
  return [concept, when, gym.name].join(' · ');
}

export function wordNotice(
  { kind, actorId, session, count }: InboxNotice,
  names: NoticeNames,
  reader: { id: string; language: Language },
): Wording {
  const phrases = phrasesIn[reader.language];
  if (kind === 'two_step_off') return phrases.twoStepOff;
  const [one, many] = phrases.titles[kind === 'assigned' && actorId === reader.id ? 'took' : kind];
  const values = {
    count,
    actor: names.actor ?? phrases.formerCoach,
    session: session ? describeSession(new Date(session.start), names, phrases.locale) : '',
  };
  return count > 1
    ? { title: fill(many, values), body: fill(phrases.firstSession, values) }
    : { title: fill(one, values), body: values.session };
}

/** A message with no text is a photo. */
export function wordMessage(
  { channel, sender, text }: Record<'channel' | 'sender' | 'text', string>,
  language: Language,
): Wording {
  return { title: channel, body: `${sender}: ${text || phrasesIn[language].photo}` };
}
