import type { Concept, Gym } from '@inhopp/contract/directory';
import type { ConceptInput, GymInput } from '@inhopp/contract/staff';
import { gymsApi } from '@/api/services/gyms';
import { changedFields } from '@/utils/changedFields';
import { putConcept, putGym } from './directory';
import { defineResource } from './loader';
import { currentUser, putMe } from './signIn';

export const timeZones = defineResource({
  name: 'timeZones',
  load: gymsApi.timeZones,
  stored: false,
});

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
