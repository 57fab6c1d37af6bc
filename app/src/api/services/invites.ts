import type {
  SavedStaffList,
  Slip,
  StaffListChoices,
  StaffListPreview,
  WaitingInvites,
} from '@inhopp/contract/invites';
import type { LocalFile } from '@/services/localFile';
import { request } from '../client';

export interface StaffListUpload {
  file: LocalFile;
  gymId: string;
  choices: StaffListChoices;
}

export const invitesApi = {
  preview: ({ file, ...body }: StaffListUpload): Promise<StaffListPreview> =>
    request('POST /admin/team/preview', { file, body, once: true }),
  save: ({ file, ...body }: StaffListUpload, idempotencyKey: string): Promise<SavedStaffList> =>
    request('POST /admin/team', { file, body, idempotencyKey }),
  remind: (): Promise<WaitingInvites> => request('POST /admin/team/remind'),
  slips: (coachIds: string[]): Promise<{ slips: Slip[] }> =>
    request('POST /admin/team/slips', { body: { coachIds } }),
};
