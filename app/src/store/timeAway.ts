import type { BodyOf } from '@inhopp/contract/calls';
import type { UsualWeek } from '@inhopp/contract/usualWeek';
import { timeAwayApi } from '@/api/services/timeAway';
import { withoutId } from '@/utils/lists';
import { defineResource } from './loader';
import { invalidateOpenings } from './openings';

/** My current and coming time away, soonest first. */
export const timeAway = defineResource({ name: 'timeAway', live: true, load: timeAwayApi.list });

/** My sessions on some days, each with who could take it. */
export const awayPreview = defineResource({
  name: 'awayPreview',
  stored: false,
  load: timeAwayApi.preview,
});

export async function goAway(input: BodyOf<'POST /me/time-away'>, key: string): Promise<void> {
  const period = await timeAwayApi.add(input, key);
  // The server has merged it with those of my own that it overlaps.
  const isApart = ({ from, to, byAdmin }: typeof period): boolean =>
    byAdmin || to < period.from || from > period.to;
  timeAway.patch((held) =>
    [...held.filter(isApart), period].sort((a, b) => a.from.localeCompare(b.from)),
  );
  invalidateOpenings();
}

export async function endTimeAway(id: string, withdrawSwaps: boolean, key: string): Promise<void> {
  await timeAwayApi.end(id, withdrawSwaps, key);
  timeAway.patch((held) => withoutId(held, id));
  invalidateOpenings();
}

export const usualWeek = defineResource({ name: 'usualWeek', load: timeAwayApi.usualWeek });

export async function saveUsualWeek(week: UsualWeek): Promise<void> {
  usualWeek.set(await timeAwayApi.saveUsualWeek(week));
  invalidateOpenings();
}
