import { suggestLook } from '@inhopp/contract/conceptLooks';
import type { Concept } from '@inhopp/contract/directory';
import { uniq } from 'es-toolkit';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { anyOf, jsonb, prepared, sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { checkQuota } from '../../platform/quota';
import { rescopeSockets } from '../../platform/socket/scope';

/** A Concept, from `concepts`. */
export const conceptColumns = sql`id, chain_id, name, color, icon, retired, id as chat_channel_id`;

type NewConcept = Pick<Concept, 'name'> & Partial<Pick<Concept, 'color' | 'icon'>>;

export function conceptsOf(db: Queries, chainId: string): Promise<Concept[]> {
  return db.all(prepared`select ${conceptColumns} from concepts where chain_id = ${chainId}`);
}

export async function requireConcepts(db: Queries, chainId: string, ids: string[]): Promise<void> {
  const known = await db.run(
    prepared`select from concepts where chain_id = ${chainId} and id = ${anyOf(ids)}`,
  );
  if (known < ids.length) throw new Problem('not_found');
}

export async function refuseRetired(db: Queries, sessions: { conceptId: string }[]): Promise<void> {
  if (sessions.length === 0) return;
  const ids = uniq(sessions.map(({ conceptId }) => conceptId));
  const [name] = await db.column<string>(
    prepared`select name from concepts where id = ${anyOf(ids)} and retired`,
  );
  if (name) throw new Problem('concept_retired', { name });
}

/** Adds the concepts, each with its chat channel, and a look that suits its name if given none. */
export async function addConcepts(
  tx: Transaction,
  chainId: string,
  wanted: NewConcept[],
): Promise<Concept[]> {
  const { length: existing } = await conceptsOf(tx, chainId);
  checkQuota('concepts', existing + wanted.length);
  const rows = wanted.map(({ name, color, icon }, index) => {
    const look = suggestLook(name, existing + index);
    return { name, color: color ?? look.color, icon: icon ?? look.icon };
  });
  const concepts = await tx.all<Concept>(prepared`
    with concept as (
      insert into concepts (chain_id, name, color, icon)
      select ${chainId}, name, color, icon
      from jsonb_to_recordset(${jsonb(rows)}) as wanted (name text, color text, icon text)
      returning ${conceptColumns}
    ), channel as (
      insert into channels (id, chain_id, concept_id) select id, chain_id, id from concept
    )
    select * from concept`);
  await rescopeSockets(
    tx,
    sql`u.chain_id = ${chainId} and exists (
      select from channels c where c.id = ${anyOf(concepts.map(({ id }) => id))} and is_member(u, c))`,
  );
  for (const concept of concepts) tx.publish({ chainId }, { type: 'concept_changed', concept });
  return concepts;
}
