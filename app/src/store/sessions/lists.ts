import type { Session } from '@inhopp/contract/sessions';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { QueryResult } from '../loader';
import { heldSessions, mergeList, useSessionTable } from './table';

/** Fetches a list, soonest first. Its sessions go to the table, and each row keeps only the id. */
export async function loadRows<Row extends { session: Session }>(
  fetchRows: () => Promise<Row[]>,
): Promise<(Omit<Row, 'session'> & { id: string })[]> {
  const asked = heldSessions();
  const rows = await fetchRows();
  const sessions = rows.map(({ session }) => session);
  mergeList(sessions, asked);
  return rows.map(({ session, ...row }) => ({ ...row, id: session.id }));
}

/** Joins the rows to their sessions, and leaves out those that no longer belong in the list. */
export function useRows<Row extends { id: string }>(
  query: QueryResult<Row[]>,
  belongs: (session: Session) => boolean,
): QueryResult<(Row & { session: Session })[]> {
  const sessions = useSessionTable(
    useShallow(({ byId }) =>
      query.data?.map(({ id }) => {
        const session = byId.get(id);
        return session && belongs(session) && session;
      }),
    ),
  );
  const data = useMemo(
    () =>
      query.data?.flatMap((row, at) => (sessions?.[at] ? [{ ...row, session: sessions[at] }] : [])),
    [query.data, sessions],
  );
  return { ...query, data };
}
