import { isDeepStrictEqual } from 'node:util';
import type { PlanEdit, PlanFields } from '@inhopp/contract/plans';
import type { PlanRow } from './planSql';

interface Verdict {
  editWins: boolean;
  /** Neither author saw the other's text, so the loser must be kept. */
  conflict: boolean;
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

/** Later than the stored time whatever the device's clock says, so no two versions share one. */
export function nextUpdatedAt(stored: PlanRow, editedAt: string): string {
  return new Date(Math.max(Date.parse(editedAt), Date.parse(stored.updatedAt) + 1)).toISOString();
}

export function isKnownBy(stored: PlanRow, time: string): boolean {
  return [stored.updatedAt, stored.sentUpdatedAt].includes(new Date(time).toISOString());
}

export function judgeEdit(stored: PlanRow, edit: PlanEdit, editedAt: string): Verdict {
  const newest = editedAt >= stored.updatedAt;
  // An edit that names no base is taken to follow whatever is older than itself.
  const follows = edit.baseUpdatedAt ? isKnownBy(stored, edit.baseUpdatedAt) : newest;
  return { editWins: follows || newest, conflict: !follows && !sameContent(stored, edit) };
}
