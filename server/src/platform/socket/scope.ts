import { memberColumns } from '../callers';
import type { Transaction } from '../database/database';
import type { Queries } from '../database/queries';
import { prepared, type Sql } from '../database/sql';
import type { Scope } from './signals';

/** `which` is a condition on `users u`. */
export const scopesWhere = (db: Queries, which: Sql): Promise<Scope[]> =>
  db.all(prepared`
    select ${memberColumns}, u.active,
      array(select c.id from channels c where is_member(u, c)) as channel_ids
    from users u where ${which}`);

/** Call it, with the chain locked, after changing what these users belong to. */
export async function rescopeSockets(tx: Transaction, which: Sql): Promise<void> {
  for (const scope of await scopesWhere(tx, which)) tx.signals.push({ kind: 'scope', scope });
}
