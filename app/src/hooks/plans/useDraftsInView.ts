import { useIsFocused } from '@react-navigation/native';
import { type KeptDraft, useKeptDrafts } from '@/store/plans/keptDrafts';

const none: KeptDraft[] = [];

/** The stored drafts. Typing in the editor does not redraw the list that lies under it. */
export function useDraftsInView(): KeptDraft[] {
  const inView = useIsFocused();
  return useKeptDrafts((drafts) => (inView ? drafts : none));
}
