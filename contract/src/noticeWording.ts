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
  session: string;
  andMore: string;
  /** `took` is an `assigned` by oneself. */
  kinds: Record<InboxNotice['kind'] | 'took', { one: string; many?: string; body: string }>;
}

const en: Phrases = {
  locale: 'en-GB',
  formerCoach: 'Former coach',
  photo: 'Photo',
  session: '{concept} on {day} at {time}, {gym}',
  andMore: '{session}, and {more} more',
  kinds: {
    took: {
      one: 'You are the coach',
      many: 'You are the coach of {count} sessions',
      body: 'You took {what}.',
    },
    assigned: {
      one: 'You are the coach',
      many: 'You are the coach of {count} sessions',
      body: '{actor} assigned you {what}.',
    },
    unassigned: {
      one: 'You are off a session',
      many: 'You are off {count} sessions',
      body: '{actor} took you off {what}.',
    },
    moved: {
      one: 'Your session has changed',
      many: '{count} of your sessions have changed',
      body: '{actor} made a change. You now lead {what}.',
    },
    cancelled: {
      one: 'Your session is cancelled',
      many: '{count} of your sessions are cancelled',
      body: '{actor} cancelled {what}.',
    },
    swap_taken: {
      one: 'Your swap was taken',
      many: '{count} of your swaps were taken',
      body: '{actor} takes {what}.',
    },
    tagged: {
      one: 'Can you step in?',
      many: 'Can you step in? {count} sessions',
      body: '{actor} needs cover for {what}.',
    },
    coach_needed: {
      one: 'A session needs a coach',
      many: '{count} sessions need a coach',
      body: 'You can take {what}.',
    },
    swap_reminder: {
      one: 'A swap is still open',
      many: '{count} swaps are still open',
      body: 'Nobody has taken {what}.',
    },
    uncovered: {
      one: 'A session needs attention',
      many: '{count} sessions need attention',
      body: 'Nobody covers {what}.',
    },
    swap_expired: {
      one: 'Nobody took the swap',
      many: '{count} swaps were not taken',
      body: 'There is no coach for {what}.',
    },
    coach_left: {
      one: 'A session lost its coach',
      many: '{count} sessions lost their coach',
      body: '{actor} no longer leads {what}.',
    },
    two_step_off: {
      one: 'Two-step verification is off',
      body: 'An admin turned it off for you. You can turn it on again under Account.',
    },
  },
};

const sv: Phrases = {
  locale: 'sv-SE',
  formerCoach: 'Tidigare instruktör',
  photo: 'Bild',
  session: '{concept} {day} kl. {time}, {gym}',
  andMore: '{session}, och {more} till',
  kinds: {
    took: { one: 'Passet är ditt', many: '{count} pass är dina', body: 'Du tog {what}.' },
    assigned: {
      one: 'Du har fått ett pass',
      many: 'Du har fått {count} pass',
      body: '{actor} satte dig på {what}.',
    },
    unassigned: {
      one: 'Du är borttagen från ett pass',
      many: 'Du är borttagen från {count} pass',
      body: '{actor} tog bort dig från {what}.',
    },
    moved: {
      one: 'Ditt pass har ändrats',
      many: '{count} av dina pass har ändrats',
      body: '{actor} har gjort en ändring. Du leder nu {what}.',
    },
    cancelled: {
      one: 'Ditt pass är inställt',
      many: '{count} av dina pass är inställda',
      body: '{actor} ställde in {what}.',
    },
    swap_taken: {
      one: 'Du har fått vikarie',
      many: 'Du har fått vikarie till {count} pass',
      body: '{actor} tar {what}.',
    },
    tagged: {
      one: 'Kan du hoppa in?',
      many: 'Kan du hoppa in? {count} pass',
      body: '{actor} söker vikarie till {what}.',
    },
    coach_needed: {
      one: 'Ett pass saknar instruktör',
      many: '{count} pass saknar instruktör',
      body: 'Du kan ta {what}.',
    },
    swap_reminder: {
      one: 'Vikarie söks fortfarande',
      many: 'Vikarie söks fortfarande till {count} pass',
      body: 'Ingen har tagit {what}.',
    },
    uncovered: {
      one: 'Ett pass behöver åtgärdas',
      many: '{count} pass behöver åtgärdas',
      body: 'Ingen täcker {what}.',
    },
    swap_expired: {
      one: 'Ingen vikarie tog passet',
      many: '{count} pass blev utan vikarie',
      body: 'Instruktör saknas till {what}.',
    },
    coach_left: {
      one: 'Ett pass blev utan instruktör',
      many: '{count} pass blev utan instruktör',
      body: '{actor} leder inte längre {what}.',
    },
    two_step_off: {
      one: 'Tvåstegsverifieringen är avstängd',
      body: 'En administratör stängde av den åt dig. Du kan slå på den igen under Konto.',
    },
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

function describeSessions(
  { session, count }: InboxNotice,
  { concept, gym }: NoticeNames,
  phrases: Phrases,
): string {
  if (!session || !concept || !gym) return '…';
  const start = new Date(session.start);
  const clock = clockFor(phrases.locale, gym.timezone);
  const first = fill(phrases.session, {
    concept,
    gym: gym.name,
    // As the schedule writes it: Tue 12 Jan.
    day: clock.day.format(start).replace(/[.,]/g, ''),
    time: clock.time.format(start),
  });
  return count > 1 ? fill(phrases.andMore, { session: first, more: count - 1 }) : first;
}

export function wordNotice(
  notice: InboxNotice,
  names: NoticeNames,
  reader: { id: string; language: Language },
): Wording {
  const phrases = phrasesIn[reader.language];
  const isOwn = notice.kind === 'assigned' && notice.actorId === reader.id;
  const { one, many = one, body } = phrases.kinds[isOwn ? 'took' : notice.kind];
  const values = {
    count: notice.count,
    actor: names.actor ?? phrases.formerCoach,
    what: describeSessions(notice, names, phrases),
  };
  return { title: fill(notice.count > 1 ? many : one, values), body: fill(body, values) };
}

/** A message with no text is a photo. */
export function wordMessage(
  { channel, sender, text }: Record<'channel' | 'sender' | 'text', string>,
  language: Language,
): Wording {
  return { title: channel, body: `${sender}: ${text || phrasesIn[language].photo}` };
}
