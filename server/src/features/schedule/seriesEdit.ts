// What an edit makes of each week of a series. Nothing here reads or writes.
import { addDays, daysBetween } from '@inhopp/contract/days';
import type { Aspect, SessionEdit, WeekValues } from '@inhopp/contract/planning';
import { pick } from 'es-toolkit';
import { isOvernight } from './series';

export interface Week {
  own: WeekValues;
  regular: WeekValues;
}

interface EditedWeek extends Week {
  /** Where the week differs from its series in something that the edit changes. */
  differences: Aspect[];
}

/** The start and the end go together, so that no week gets one from its series and keeps the other. */
const fieldsOf: Record<Aspect, (keyof WeekValues)[]> = {
  gym: ['gymId'],
  concept: ['conceptId'],
  room: ['room'],
  day: ['date'],
  time: ['startTime', 'endTime'],
  coach: ['coachId'],
};
const aspects = Object.keys(fieldsOf) as Aspect[];

export const differIn = (aspect: Aspect, a: WeekValues, b: WeekValues): boolean =>
  fieldsOf[aspect].some((field) => a[field] !== b[field]);

export const differencesOf = (a: WeekValues, b: WeekValues): Aspect[] =>
  aspects.filter((aspect) => differIn(aspect, a, b));

export const valuesFor = (some: Aspect[], values: WeekValues): Partial<WeekValues> =>
  pick(
    values,
    some.flatMap((aspect) => fieldsOf[aspect]),
  );

/** An admin's edit, made in the form of one week, which is the anchor. */
export class SeriesEdit {
  /** The anchor as the form shows it. */
  readonly wanted: WeekValues;
  private readonly given: Partial<WeekValues>;

  constructor(
    private readonly input: SessionEdit,
    private readonly anchor: Week,
  ) {
    this.given = pick(input, Object.values(fieldsOf).flat());
    this.wanted = { ...anchor.own, ...this.given };
  }

  newRegular(regular: WeekValues): WeekValues {
    const { anchor, given, wanted } = this;
    const days = given.date ? daysBetween(anchor.regular.date, given.date) : 0;
    const merged = { ...regular, ...given, date: addDays(regular.date, days) };
    // A start or an end alone only fits where the anchor had the same. Elsewhere both apply.
    const fits = fieldsOf.time.every(
      (field) =>
        !given[field] ||
        (regular[field] === anchor.own[field] && isOvernight(merged) === isOvernight(wanted)),
    );
    return fits ? merged : { ...merged, ...pick(wanted, fieldsOf.time) };
  }

  applyTo(week: Week, isAnchor: boolean): EditedWeek {
    const { input, given, wanted } = this;
    const regular = input.scope === 'following' ? this.newRegular(week.regular) : week.regular;
    const target = isAnchor ? wanted : regular;
    const changed = aspects.filter(
      (aspect) =>
        fieldsOf[aspect].some((field) => field in given) && differIn(aspect, week.own, target),
    );
    const differences = changed.filter((aspect) => this.isException(aspect, week, isAnchor));
    const applied = changed.filter(
      (aspect) => input.includeExceptions || !differences.includes(aspect),
    );
    return { own: { ...week.own, ...valuesFor(applied, target) }, regular, differences };
  }

  private isException(aspect: Aspect, { own, regular }: Week, isAnchor: boolean): boolean {
    if (!differIn(aspect, own, regular)) return false;
    if (aspect !== 'coach') return !isAnchor;
    // The coach of new weeks neither displaces a substitute nor returns to a week that they left.
    if (this.input.repeatUntil) return !!own.coachId || this.given.coachId === regular.coachId;
    // A gap is nothing to keep.
    return !isAnchor && !!own.coachId;
  }
}
