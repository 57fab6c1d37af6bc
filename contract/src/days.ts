// A day is a `yyyy-MM-dd` string. It has no time zone, and days compare as text.

export const dayMs = 86_400_000;

export const addDays = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * dayMs).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

/** Monday is 1, and Sunday 7. */
export const weekdayOf = (day: string): number => new Date(day).getUTCDay() || 7;
