import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { useShallow } from 'zustand/react/shallow';
import { withItem } from '@/utils/lists';
import { createUserStore } from './lifecycle';
import { useSessionTable } from './sessions/table';

const useRecentTakes = createUserStore((): Pick<Session, 'id' | 'revision'>[] => []);

export function rememberTake({ id, revision }: Session): void {
  const take = { id, revision };
  useRecentTakes.setState((takes) => withItem(takes, take), true);
  setTimeout(
    () => useRecentTakes.setState((takes) => takes.filter((each) => each !== take), true),
    limits.undoSeconds * 1_000,
  );
}

/** Those of the sessions that I took here in the last minute, and that have not changed since. */
export function useUndoableTakes(sessionIds: (string | undefined)[]): string[] {
  const takes = useRecentTakes(
    useShallow((all) => all.filter(({ id }) => sessionIds.includes(id))),
  );
  return useSessionTable(
    useShallow(({ byId }) =>
      takes.filter(({ id, revision }) => byId.get(id)?.revision === revision).map(({ id }) => id),
    ),
  );
}

export const useCanUndoTake = (sessionId: string | undefined): boolean =>
  useUndoableTakes([sessionId]).length > 0;
