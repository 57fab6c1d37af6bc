import type { SavedStaffList, StaffListChoices, StaffRow } from '@inhopp/contract/invites';
import { requireGym, type Member } from '../../../platform/callers';
import type { Transaction } from '../../../platform/database/database';
import type { Queries } from '../../../platform/database/queries';
import { Problem } from '../../../platform/problem';
import type { Services } from '../../../platform/services';
import { boundedReader } from '../../../platform/spreadsheet/bounded';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { conceptsOf } from '../../directory/concepts';
import { gymsOf } from '../../directory/gyms';
import { inviteCoaches } from '../invites';
import { lockAsAdmin } from '../permissions';
import { queueInvites } from '../waitingInvites';
import { readStaffList, refuseLongText } from './read';
import { reviewStaffList, type Upload } from './review';

const read = boundedReader(import.meta.url, 'staffListProcess', readStaffList);

const keysOf = (named: { name: string }[]): Set<string> =>
  new Set(named.map(({ name }) => nameKey(name)));

export async function readUpload(
  db: Queries,
  caller: Member,
  file: Buffer,
  { gymId, choices = {} }: { gymId: string; choices?: StaffListChoices },
): Promise<Upload> {
  requireGym(caller, gymId);
  refuseLongText(file);
  const gyms = await gymsOf(db, caller.chainId);
  const list = await read(file, {
    known: { gym: keysOf(gyms), concept: keysOf(await conceptsOf(db, caller.chainId)) },
    inSweden: gyms.find(({ id }) => id === gymId)?.timezone === 'Europe/Stockholm',
    lastNameFirst: !!choices.lastNameFirst,
  });
  return { list, gymId, choices };
}

/** Gives the number of rows that are left out, if the admin has agreed to that many. */
export function requireAccepted(rows: StaffRow[], { leaveOut = 0 }: StaffListChoices): number {
  const faulty = rows.filter(({ status }) => status === 'problem');
  if (faulty.length > leaveOut) throw new Problem('rows_have_problems', { line: faulty[0]?.line });
  return faulty.length;
}

/** Reviews the list again under the chain's lock, since a colleague may have invited some meanwhile. */
export async function saveStaffList(
  tx: Transaction,
  { caller, mailer }: Pick<Services, 'mailer'> & { caller: Member },
  upload: Upload,
  passwordHash: string,
): Promise<SavedStaffList> {
  const admin = await lockAsAdmin(tx, caller);
  const { rows } = await reviewStaffList(tx, admin, upload);
  const leftOut = requireAccepted(rows, upload.choices);
  const invites = rows
    .filter(({ status }) => status === 'new' || status === 'joins')
    .map((row) => ({ ...row, role: 'coach' as const, language: upload.choices.language }));

  const { added, joined } = await inviteCoaches(tx, admin, invites, passwordHash);
  const coachIds = added.map(({ id }) => id);
  await queueInvites(tx, { mailer }, coachIds);
  return { coachIds, byMail: !!mailer, joined: joined.length, leftOut };
}
