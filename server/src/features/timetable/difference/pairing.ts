import type { WeekValues } from '@inhopp/contract/planning';
import { groupBy, memoize } from 'es-toolkit';
import { cleanCell } from '../../../platform/spreadsheet/lines';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { mondayOf } from '../clock';
import type { Occurrence } from '../occurrences';
import type { PlannedSession } from '../plannedSessions';

export interface Pair {
  occurrence: Occurrence;
  session: PlannedSession;
  /** They only resemble each other, so the row may be another class. */
  moved: boolean;
}

export type Trait = keyof WeekValues | 'week';

/** Occurrences and sessions with the same key are paired, where they also fit. */
export interface Rule {
  ofOccurrence(occurrence: Occurrence): string;
  ofSession(session: PlannedSession): string;
  fits?(occurrence: Occurrence, session: PlannedSession): boolean;
}

// Keeps a file of thousands of alike rows from taking quadratic time.
const candidatesTried = 30;

/** Pairs occurrences with sessions, one rule after another, and each of them once. */
export class Pairing {
  readonly pairs: Pair[] = [];
  private readonly paired = new Set<Occurrence | PlannedSession>();
  private readonly roomKey = memoize((room: string) => nameKey(cleanCell(room)));
  readonly weekOf = memoize(mondayOf);

  unpaired<Item extends Occurrence | PlannedSession>(items: Item[]): Item[] {
    return items.filter((item) => !this.paired.has(item));
  }

  sharing(traits: Trait[], side: 'own' | 'regular'): Rule {
    const keyOf = (values: WeekValues): string =>
      values.gymId +
      traits
        .map((trait) => {
          if (trait === 'week') return this.weekOf(values.date);
          return trait === 'room' ? this.roomKey(values.room) : values[trait];
        })
        .join();
    return { ofOccurrence: ({ values }) => keyOf(values), ofSession: (one) => keyOf(one[side]) };
  }

  pair(occurrences: Occurrence[], sessions: PlannedSession[], rule: Rule, moved = false): void {
    const [waiting, free] = [this.unpaired(occurrences), this.unpaired(sessions)];
    if (waiting.length === 0 || free.length === 0) return;
    const byKey = groupBy(free, rule.ofSession);
    for (const occurrence of waiting) {
      const alike = byKey[rule.ofOccurrence(occurrence)] ?? [];
      const session = alike
        .slice(0, candidatesTried)
        .find((candidate) => rule.fits?.(occurrence, candidate) ?? true);
      if (!session) continue;
      alike.splice(alike.indexOf(session), 1);
      this.paired.add(occurrence).add(session);
      this.pairs.push({ occurrence, session, moved });
    }
  }
}
