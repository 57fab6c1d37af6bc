import type { Concept, Gym } from '@inhopp/contract/directory';
import type { ConceptInput, GymInput } from '@inhopp/contract/staff';
import { request } from '../client';

export const gymsApi = {
  timeZones: (): Promise<string[]> => request('GET /setup/timezones'),
  add: (body: GymInput, idempotencyKey: string): Promise<Gym> =>
    request('POST /admin/gyms', { body, idempotencyKey }),
  edit: (id: string, body: Partial<GymInput>): Promise<Gym> =>
    request('PATCH /admin/gyms/:id', { params: { id }, body }),
  addConcept: (body: ConceptInput, idempotencyKey: string): Promise<Concept> =>
    request('POST /admin/concepts', { body, idempotencyKey }),
  editConcept: (id: string, body: Partial<ConceptInput>): Promise<Concept> =>
    request('PATCH /admin/concepts/:id', { params: { id }, body }),
};
