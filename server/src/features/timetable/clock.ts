import { addDays, weekdayOf } from '@inhopp/contract/days';

export const mondayOf = (day: string): string => addDays(day, 1 - weekdayOf(day));

export const minutesOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
