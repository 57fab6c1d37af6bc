import type { Availability } from '@inhopp/contract/planning';
import { sortedByName } from './lists';

export type CoachFit = Availability['coaches'][number];

/** From the best choice to the worst. Only `busy` makes the server refuse. */
const verdicts = [
  'free',
  'tight',
  'usuallyBusy',
  'away',
  'takenOff',
  'unqualified',
  'busy',
] as const;
export type Verdict = (typeof verdicts)[number];
export type Objection = Exclude<Verdict, 'free'>;

/** Reasons not to choose a coach, most serious first. */
export function objectionsTo(fit: CoachFit): Objection[] {
  const found: (Objection | false)[] = [
    fit.clashes.length > 0 && 'busy',
    !fit.qualified && 'unqualified',
    fit.takenOffDates.length > 0 && 'takenOff',
    fit.awayDates.length > 0 && 'away',
    fit.usuallyBusyDates.length > 0 && 'usuallyBusy',
    fit.tightDates.length > 0 && 'tight',
  ];
  return found.filter((objection) => objection !== false);
}

export const verdictOn = (fit: CoachFit): Verdict => objectionsTo(fit)[0] ?? 'free';

const missedDates = ({ clashes, awayDates, usuallyBusyDates, takenOffDates }: CoachFit): number =>
  new Set([...clashes.map(({ date }) => date), ...awayDates, ...usuallyBusyDates, ...takenOffDates])
    .size;

/** Those who have the concept and can lead the most dates come first. */
export const bestFirst = <Fit extends CoachFit & { name: string }>(fits: Fit[]): Fit[] =>
  sortedByName(fits).sort(
    (a, b) =>
      Number(b.qualified) - Number(a.qualified) ||
      missedDates(a) - missedDates(b) ||
      verdicts.indexOf(verdictOn(a)) - verdicts.indexOf(verdictOn(b)),
  );
