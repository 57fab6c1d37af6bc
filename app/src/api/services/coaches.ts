import type { User } from '@inhopp/contract/directory';
import type {
  Coach,
  CoachEdit,
  Invite,
  PasswordDelivery,
  PasswordRenewal,
  Successor,
  Workload,
} from '@inhopp/contract/staff';
import { request } from '../client';

export const coachesApi = {
  list: (): Promise<Coach[]> => request('GET /admin/coaches'),
  invite: (body: Invite, idempotencyKey: string): Promise<PasswordDelivery> =>
    request('POST /admin/coaches', { body, idempotencyKey }),
  edit: (id: string, body: CoachEdit): Promise<User> =>
    request('PATCH /admin/coaches/:id', { params: { id }, body }),
  removeInvite: (id: string, successors: Successor[]): Promise<void> =>
    request('DELETE /admin/coaches/:id', { params: { id }, body: { successors } }),
  workload: (id: string, gymIds: string[]): Promise<Workload> =>
    request('POST /admin/coaches/:id/workload', { params: { id }, body: { gymIds }, once: true }),
  renewPassword: (id: string, body: PasswordRenewal): Promise<PasswordDelivery> =>
    request('POST /admin/coaches/:id/temporary-password', { params: { id }, body }),
  removeTwoStep: (id: string): Promise<User> =>
    request('DELETE /admin/coaches/:id/2fa', { params: { id } }),
};
