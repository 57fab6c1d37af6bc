import { isDeepStrictEqual } from 'node:util';
import type { PlanEdit, PlanFields } from '@inhopp/contract/plans';
import type { PlanRow } from './planSql';

interface Resolution {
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

export function isCurrentVersion(stored: PlanRow, time: string): boolean {
  return [stored.updatedAt, stored.sentUpdatedAt].includes(new Date(time).toISOString());
}

export function resolveEdit(stored: PlanRow, edit: PlanEdit, editedAt: string): Resolution {
  const newest = editedAt >= stored.updatedAt;
  // Without `baseUpdatedAt`, an edit counts as based on the stored version if it is newer.
  const follows = edit.baseUpdatedAt ? isCurrentVersion(stored, edit.baseUpdatedAt) : newest;
  return { editWins: follows || newest, conflict: !follows && !sameContent(stored, edit) };
}
