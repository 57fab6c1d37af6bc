import type { SavedStaffList, Slip, WaitingInvites } from '@inhopp/contract/invites';
import { invitesApi, type StaffListUpload } from '@/api/services/invites';
import { coaches } from './coaches';
import { directory } from './directory';
import { firstSteps } from './setup';

export const previewStaffList = invitesApi.preview;

export async function saveStaffList(
  upload: StaffListUpload,
  idempotencyKey: string,
): Promise<SavedStaffList> {
  const saved = await invitesApi.save(upload, idempotencyKey);
  for (const resource of [coaches, directory, firstSteps]) resource.invalidate();
  return saved;
}

export async function remindAll(): Promise<WaitingInvites> {
  const waiting = await invitesApi.remind();
  coaches.invalidate();
  return waiting;
}

/** They hold passwords, so no store keeps them. */
export async function fetchSlips(coachIds: string[]): Promise<Slip[]> {
  return (await invitesApi.slips(coachIds)).slips;
}
