import { useIsFocused } from '@react-navigation/native';
import { type KeptDraft, useKeptDrafts } from '@/store/plans/keptDrafts';

const none: KeptDraft[] = [];

/** The kept drafts, for a list that lies under the editor and need not follow its typing. */
export function useDraftsInView(): KeptDraft[] {
  const inView = useIsFocused();
  return useKeptDrafts((drafts) => (inView ? drafts : none));
}
