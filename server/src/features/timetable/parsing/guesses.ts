import type { ImportChoices } from '@inhopp/contract/timetable';
import type { Guess } from '@inhopp/contract/timetableReading';
import type { SessionLine } from './sessionLines';
import { clockText, earliestUsualStart, latestUsualStart, noon } from './times';

const usualLengths = [30, 40, 45, 50, 55, 60, 75, 90];
// Few classes start at eight in the evening or later, and many at six or seven.
const surelyMorning = 8 * 60;
// Swedish is written with the 24-hour clock alone.
const swedish = /dag|datum|tid$|^(slut|mån|tis|ons|tor|fre|lör|sön)s?\b/i;

/** A weekday beside a first and a last date is weekly. Beside one date it may be, so that is asked. */
export function guessRepeat(sessions: SessionLine[], { repeat }: ImportChoices): Guess | undefined {
  const hasWeekly = sessions.some(({ day, text }) => day && !day.date && !text.week);
  let guess: Guess | undefined;
  for (const session of sessions) {
    const { day, until, text, dateMayStart } = session;
    if (!day?.date || !day.weekdays[0] || !text.date || !text.weekday) continue;
    const isOpen = !until && (hasWeekly || dateMayStart);
    if (isOpen) {
      const options = (['weekly', 'once'] as const).map((value) => ({ value, reads: '' }));
      const value = repeat ?? (dateMayStart ? null : 'once');
      guess ??= { about: 'repeat', example: `${text.concept}, ${day.text}`, options, value };
      if (!guess.value) session.unanswered = 'ambiguous_repeat';
    }
    if (isOpen ? guess?.value === 'weekly' : text.endDate && until && spansDays(session)) {
      session.from = day;
      session.day = { text: text.weekday, weekdays: day.weekdays };
    }
  }
  return guess;
}

/** A session that passes midnight also ends on another day. */
const spansDays = ({ day, until, span }: SessionLine): boolean =>
  day?.text !== until?.text && (span?.end === undefined || span.end > span.start);

/** Whether 5:30 is morning or afternoon, in a file that does not keep a 24-hour clock. */
export function guessClock(
  sessions: SessionLine[],
  headings: string[],
  { clock }: ImportChoices,
): Guess | undefined {
  const count = (half: string): number => sessions.filter(({ span }) => span?.half === half).length;
  const isOpen = ({ span }: SessionLine): boolean =>
    span?.half === 'open' && span.start + noon <= latestUsualStart;
  const open = sessions.filter(isOpen);
  const early = open.find(({ span }) => span && span.start < surelyMorning);
  const example = early ?? open[0];
  if (!example?.span || count('none') > count('stated')) return undefined;
  const isSwedish = [...headings, example.day?.text ?? ''].some((text) => swedish.test(text));
  const isAtNight = open.some(({ span }) => span && span.start < earliestUsualStart);
  if (isSwedish && !isAtNight && count('stated') === 0) return undefined;

  const value = clock ?? (early || count('stated') > 0 ? null : 'asWritten');
  const options: Guess['options'] = [
    { value: 'asWritten', reads: clockText(example.span.start) },
    { value: 'afternoon', reads: clockText(example.span.start + noon) },
    { value: 'inOrder', reads: '' },
  ];
  const latest = new Map<string, number>();
  for (const session of sessions) {
    const { span, sheet, day, text, scale } = session;
    if (!span) continue;
    const run = [sheet, scale ?? [day?.text, text.week, text.gym]].join();
    const isLater = span.start < (latest.get(run) ?? earliestUsualStart);
    if (isOpen(session) && !value) session.unanswered = 'ambiguous_time';
    if (isOpen(session) && (value === 'afternoon' || (value === 'inOrder' && isLater))) {
      span.start += noon;
      if (span.end !== undefined) span.end += noon;
    }
    latest.set(run, span.start);
  }
  return { about: 'clock', example: example.time, options, value };
}

/** One length for the rows with no end. In a list that has ends, the odd row without is a slip. */
export function guessLength(
  sessions: SessionLine[],
  { minutes }: ImportChoices,
  hasChart: boolean,
): Guess | undefined {
  const endless = sessions.filter(
    ({ span, text }) => span && span.end === undefined && !text.end && !text.duration,
  );
  if (!endless[0] || (!hasChart && !minutes && endless.length <= sessions.length / 2))
    return undefined;
  const options = usualLengths.map((value) => ({ value, reads: '' }));
  const example = `${endless[0].text.concept} ${endless[0].time}`.trim();
  return { about: 'minutes', example, options, value: minutes ?? null };
}
