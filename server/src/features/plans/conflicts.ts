import { isDeepStrictEqual } from 'node:util';
import type { PlanEdit, PlanFields } from '@inhopp/contract/plans';
import type { PlanRow } from './planSql';

interface Resolution {
  editWins: boolean;
  /** Neither author saw the other's text, so the loser must be kept. */
  conflict: boolean;
  /** Whether the plan is shared afterwards, whichever edit wins. */
  shared: boolean;
}

export function sameContent(one: PlanFields, other: PlanFields): boolean {
  return (
    one.title === other.title &&
    one.format === other.format &&
    isDeepStrictEqual(one.blocks, other.blocks)
  );
}

/** A time in the future counts as now. */
export function timeOfEdit(edit: PlanEdit, now: string): string {
  return new Date(Math.min(Date.parse(edit.updatedAt), Date.parse(now))).toISOString();
}

/** When a change was made that has waited so long on a device. */
export const timeBefore = (now: string, waitedMs = 0): string =>
  new Date(Math.max(0, Date.parse(now) - waitedMs)).toISOString();

/** A change cannot be older than the text that it changes. If it claims to be, it counts as now. */
export function believableTime(
  claimed: string,
  now: string,
  stored: PlanRow,
  baseUpdatedAt?: string | null,
): string {
  return baseUpdatedAt && claimed < baseUpdatedAt && claimed < stored.editedAt ? now : claimed;
}

export const justAfter = (time: string): string => new Date(Date.parse(time) + 1).toISOString();

/** Later than the stored time whatever the device's clock says, so no two versions share one. */
export const nextUpdatedAt = (stored: PlanRow, editedAt: string): string =>
  editedAt > stored.updatedAt ? editedAt : justAfter(stored.updatedAt);

export function isCurrentVersion(stored: PlanRow, time: string): boolean {
  return [stored.updatedAt, stored.sentUpdatedAt].includes(new Date(time).toISOString());
}

export function resolveEdit(stored: PlanRow, edit: PlanEdit, editedAt: string): Resolution {
  const newest = editedAt >= stored.updatedAt;
  // Without `baseUpdatedAt`, an edit counts as based on the stored version if it is newer.
  const follows = edit.baseUpdatedAt ? isCurrentVersion(stored, edit.baseUpdatedAt) : newest;
  // Only a device that knows the plan to be private can share it.
  const believesShared = stored.sentShared && edit.baseUpdatedAt === stored.sentUpdatedAt;
  return {
    editWins: follows || newest,
    conflict: !follows && !sameContent(stored, edit),
    shared: edit.shared && (stored.shared || (follows && !believesShared)),
  };
}
