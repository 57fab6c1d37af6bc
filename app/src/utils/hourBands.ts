import { dayIn, timeIn } from './days';
import { type DayItem, isSession, type PlannedDay } from './planningWeek';

/** The entries of each day. */
type BandRow = DayItem[][];

interface HourBand {
  /** "18", or empty for the events that began on an earlier day. */
  hour: string;
  rows: BandRow[];
}

function rowsByStart(days: PlannedDay[], zone: string): [time: string, BandRow][] {
  const rows = new Map<string, BandRow>();
  days.forEach(({ day, entries }, column) => {
    for (const entry of entries) {
      const begun = !isSession(entry) && dayIn(entry.start, zone) < day;
      const time = begun ? '' : timeIn(entry.start, zone);
      const row: BandRow = rows.get(time) ?? days.map(() => []);
      row[column]?.push(entry);
      rows.set(time, row);
    }
  });
  return [...rows].sort(([a], [b]) => (a < b ? -1 : 1));
}

const shareADay = (row: BandRow, other: BandRow): boolean =>
  row.some((entries, column) => entries.length > 0 && !!other[column]?.length);

/** Puts equal starts on one row. Starts within an hour share a row too, unless a day has both. */
export function hourBands(days: PlannedDay[], zone: string): HourBand[] {
  const bands: HourBand[] = [];
  for (const [time, row] of rowsByStart(days, zone)) {
    const hour = time.slice(0, 2);
    const band = bands.at(-1);
    const above = band?.rows.at(-1);
    if (band?.hour !== hour) bands.push({ hour, rows: [row] });
    else if (!above || shareADay(above, row)) band.rows.push(row);
    else row.forEach((entries, column) => above[column]?.push(...entries));
  }
  return bands;
}
