import { createKeptList } from '../keptList';
import type { Draft } from './draft';

/** What was typed and neither saved nor discarded. */
export interface KeptDraft {
  /** The plan's. */
  id: string;
  draft: Draft;
  /** Undefined for a plan that has never been saved. */
  baseUpdatedAt?: string;
  /** The concept that it had before its author's changes. */
  baseConceptId?: string | null;
}

/** The first release kept one draft for all new plans, under this id. */
export const unnamedDraftId = 'new';

export const {
  useItems: useKeptDrafts,
  put: keepDraft,
  drop: dropDraft,
} = createKeptList<KeptDraft>('planDraft:');

export const findDraft = (id: string): KeptDraft | undefined =>
  useKeptDrafts.getState().find((draft) => draft.id === id);
