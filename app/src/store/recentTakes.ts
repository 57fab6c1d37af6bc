import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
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

/** For a minute after I took the session here, unless it has changed since. */
export function useCanUndoTake(sessionId: string | undefined): boolean {
  const take = useRecentTakes((takes) => takes.find(({ id }) => id === sessionId));
  return useSessionTable(({ byId }) => !!take && byId.get(take.id)?.revision === take.revision);
}
