import type { Concept, Gym } from '@inhopp/contract/directory';
import type { ConceptInput, GymInput } from '@inhopp/contract/staff';
import { gymsApi } from '@/api/services/gyms';
import { changedFields } from '@/utils/changedFields';
import { dropConcept, dropGym, putChain, putConcept, putGym } from './directory';
import { defineResource } from './loader';
import { currentUser, putMe } from './signIn';

export const timeZones = defineResource({
  name: 'timeZones',
  load: gymsApi.timeZones,
  stored: false,
});

export const chainUsage = defineResource({
  name: 'chainUsage',
  load: gymsApi.usage,
  stored: false,
});

export const renameChain = (name: string): Promise<void> =>
  gymsApi.renameChain(name).then(putChain);

function join({ id }: Gym): void {
  const me = currentUser();
  if (me && !me.gymIds.includes(id))
    putMe({ ...me, gymIds: [...me.gymIds, id], adminGymIds: [...me.adminGymIds, id] });
}

/** Without `before`, adds a gym, of which I become the admin. */
export async function saveGym(
  before: Gym | undefined,
  input: GymInput,
  idempotencyKey: string,
): Promise<void> {
  const gym = await (before
    ? gymsApi.edit(before.id, changedFields(before, input))
    : gymsApi.add(input, idempotencyKey));
  putGym(gym);
  if (!before) join(gym);
}

export const takeOverGym = (id: string): Promise<void> => gymsApi.takeOver(id).then(putMe);

export async function deleteGym(id: string): Promise<void> {
  await gymsApi.remove(id);
  dropGym(id);
}

/** Without `before`, adds a concept. */
export async function saveConcept(
  before: Concept | undefined,
  input: ConceptInput,
  idempotencyKey: string,
): Promise<void> {
  const concept = await (before
    ? gymsApi.editConcept(before.id, changedFields(before, input))
    : gymsApi.addConcept(input, idempotencyKey));
  putConcept(concept);
}

export const setRetired = (id: string, retired: boolean): Promise<void> =>
  gymsApi.editConcept(id, { retired }).then(putConcept);

export async function deleteConcept(id: string): Promise<void> {
  await gymsApi.removeConcept(id);
  dropConcept(id);
}
