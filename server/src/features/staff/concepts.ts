import type { Concept, User } from '@inhopp/contract/directory';
import type { ConceptEdit, ConceptInput } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import { lockChannels } from '../chat/channelLock';
import { addConcepts, conceptColumns, conceptsOf } from '../directory/concepts';
import { publishUser, userColumns } from '../directory/users';
import { eraseConcept, isUnusedConcept } from '../schedule/unusedConcepts';
import { lockAsAdmin } from './permissions';
import { requireFreeName } from './names';

export async function createConcept(
  tx: Transaction,
  caller: Member,
  input: ConceptInput,
): Promise<Concept> {
  const [{ chainId }, concepts] = await atOnce(
    lockAsAdmin(tx, caller),
    conceptsOf(tx, caller.chainId),
  );
  requireFreeName(concepts, input.name);
  const [concept] = await addConcepts(tx, chainId, [input]);
  return found(concept);
}

export async function editConcept(
  tx: Transaction,
  caller: Member,
  conceptId: string,
  edit: ConceptEdit,
): Promise<Concept> {
  const [{ chainId }, concepts] = await atOnce(
    lockAsAdmin(tx, caller),
    conceptsOf(tx, caller.chainId),
  );
  const before = found(concepts.find(({ id }) => id === conceptId));
  const { name, color, icon, retired } = { ...before, ...edit };
  requireFreeName(concepts, name, conceptId);
  const concept = await tx.one<Concept>(prepared`
    update concepts set name = ${name}, color = ${color}, icon = ${icon}, retired = ${retired}
    where id = ${conceptId} returning ${conceptColumns}`);
  tx.publish({ chainId }, { type: 'concept_changed', concept });
  return concept;
}

export async function deleteConcept(tx: Transaction, caller: Member, id: string): Promise<void> {
  const { chainId } = await lockAsAdmin(tx, caller);
  const [channel] = await lockChannels(tx, sql`c.concept_id = ${id} and c.chain_id = ${chainId}`);
  found(channel);
  const isUnused = await tx.run(
    sql`select from concepts c where id = ${id} and ${isUnusedConcept}`,
  );
  if (!isUnused) throw new Problem('concept_in_use');

  const coaches = await tx.all<User>(sql`
    update users u set concept_ids = array_remove(concept_ids, ${id})
    where chain_id = ${chainId} and ${id} = any(concept_ids) returning ${userColumns}`);
  for (const coach of coaches) publishUser(tx, coach);
  await eraseConcept(tx, chainId, id);
}
