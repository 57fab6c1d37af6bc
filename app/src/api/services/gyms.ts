import type { Chain, Concept, Gym, User } from '@inhopp/contract/directory';
import type { ChainUsage, ConceptEdit, ConceptInput, GymInput } from '@inhopp/contract/staff';
import { request } from '../client';

export const gymsApi = {
  timeZones: (): Promise<string[]> => request('GET /setup/timezones'),
  renameChain: (name: string): Promise<Chain> => request('PATCH /admin/chain', { body: { name } }),
  usage: (): Promise<ChainUsage> => request('GET /admin/chain/usage'),
  add: (body: GymInput, idempotencyKey: string): Promise<Gym> =>
    request('POST /admin/gyms', { body, idempotencyKey }),
  edit: (id: string, body: Partial<GymInput>): Promise<Gym> =>
    request('PATCH /admin/gyms/:id', { params: { id }, body }),
  remove: (id: string): Promise<void> => request('DELETE /admin/gyms/:id', { params: { id } }),
  takeOver: (id: string): Promise<User> =>
    request('POST /admin/gyms/:id/take-over', { params: { id } }),
  addConcept: (body: ConceptInput, idempotencyKey: string): Promise<Concept> =>
    request('POST /admin/concepts', { body, idempotencyKey }),
  editConcept: (id: string, body: ConceptEdit): Promise<Concept> =>
    request('PATCH /admin/concepts/:id', { params: { id }, body }),
  removeConcept: (id: string): Promise<void> =>
    request('DELETE /admin/concepts/:id', { params: { id } }),
};
