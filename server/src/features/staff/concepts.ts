import type { Concept } from '@inhopp/contract/directory';
import type { ConceptInput } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { addConcepts, conceptColumns, conceptsOf } from '../directory/concepts';
import { lockAsAdmin } from './permissions';
import { requireFreeName } from './names';

export async function createConcept(
  tx: Transaction,
  caller: Member,
  input: ConceptInput,
): Promise<Concept> {
  const { chainId } = await lockAsAdmin(tx, caller);
  requireFreeName(await conceptsOf(tx, chainId), input.name);
  const [concept] = await addConcepts(tx, chainId, [input]);
  return found(concept);
}

export async function editConcept(
  tx: Transaction,
  caller: Member,
  conceptId: string,
  edit: Partial<ConceptInput>,
): Promise<Concept> {
  const { chainId } = await lockAsAdmin(tx, caller);
  const concepts = await conceptsOf(tx, chainId);
  const { name, color, icon } = { ...found(concepts.find(({ id }) => id === conceptId)), ...edit };
  requireFreeName(concepts, name, conceptId);
  const concept = await tx.one<Concept>(sql`
    update concepts set name = ${name}, color = ${color}, icon = ${icon}
    where id = ${conceptId} returning ${conceptColumns}`);
  tx.publish({ chainId }, { type: 'concept_changed', concept });
  return concept;
}
