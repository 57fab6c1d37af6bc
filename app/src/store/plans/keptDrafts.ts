import { kept } from '@/services/userStorage';
import { withItem, withoutId } from '@/utils/lists';
import { createUserStore } from '../lifecycle';
import type { Draft } from './draft';

/** What was typed and neither saved nor discarded. */
export interface KeptDraft {
  /** The plan's, or `newPlanDraftId`. */
  id: string;
  draft: Draft;
  baseUpdatedAt?: string;
}

export const newPlanDraftId = 'new';
const prefix = 'planDraft:';

export const useKeptDrafts = createUserStore(() => ({
  drafts: kept.keys(prefix).flatMap((key) => kept.read<KeptDraft>(key) ?? []),
}));

export const findDraft = (id: string): KeptDraft | undefined =>
  useKeptDrafts.getState().drafts.find((draft) => draft.id === id);

export function keepDraft(draft: KeptDraft): void {
  useKeptDrafts.setState(({ drafts }) => ({ drafts: withItem(drafts, draft) }));
  kept.write(prefix + draft.id, draft).catch(console.warn);
}

export function dropDraft(id: string): void {
  if (!findDraft(id)) return;
  useKeptDrafts.setState(({ drafts }) => ({ drafts: withoutId(drafts, id) }));
  kept.remove(prefix + id).catch(console.warn);
}
