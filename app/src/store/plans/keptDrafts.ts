import { createKeptList } from '../keptList';
import type { Draft } from './draft';

/** What was typed and neither saved nor discarded. */
export interface KeptDraft {
  /** The plan's, or `newPlanDraftId`. */
  id: string;
  draft: Draft;
  baseUpdatedAt?: string;
}

export const newPlanDraftId = 'new';

export const {
  useItems: useKeptDrafts,
  put: keepDraft,
  drop: dropDraft,
} = createKeptList<KeptDraft>('planDraft:');

export const findDraft = (id: string): KeptDraft | undefined =>
  useKeptDrafts.getState().find((draft) => draft.id === id);
