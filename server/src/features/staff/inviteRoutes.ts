import { limits } from '@inhopp/contract/limits';
import { route, type CallContext, type Route } from '../../platform/http/route';
import { found } from '../../platform/problem';
import { rateLimit } from '../../platform/rateLimit';
import { makeTemporaryPassword } from '../auth/temporaryPassword';
import { inviteCoaches, sendPassword } from './invites';
import { findCoach } from './permissions';
import { renewPassword } from './recovery';
import { readUpload, requireAccepted, saveStaffList } from './staffList';
import { reviewStaffList, type Upload } from './staffList/review';
import { countUnusedInvites, makeSlips, remindAll } from './waitingInvites';

const limitNewPasswords = rateLimit('new-passwords', limits.newPasswordsPerHour, 3600);
const limitLists = rateLimit('staff-lists', limits.staffListsPerMinute, 60);
// A review tells which addresses have an account.
const limitRows = rateLimit('staff-list-rows', limits.staffListRowsPerHour, 3600);

async function uploadOf(context: CallContext<'POST /admin/team'>): Promise<Upload> {
  const { db, caller, file, body } = context;
  await limitLists(db, caller.id);
  const upload = await readUpload(db, caller, file, body);
  await limitRows(db, caller.id, upload.list.people.length);
  return upload;
}

export const inviteRoutes: Route[] = [
  route('POST /admin/coaches', async (context) => {
    const { db, caller, body } = context;
    await limitNewPasswords(db, caller.id);
    const { password, hash } = await makeTemporaryPassword();
    // A repeat of the call skips the work, so it must not hand over this unused password.
    let isNew = false;
    const id = await context.transact(async (tx) => {
      const { added, joined } = await inviteCoaches(tx, caller, [body], hash);
      isNew = added.length > 0;
      return found(added[0] ?? joined[0]).id;
    });
    const user = await findCoach(db, caller, id);
    return isNew ? sendPassword(context, user, password) : { user, delivery: 'unchanged' as const };
  }),

  route('POST /admin/coaches/:id/temporary-password', async (context) => {
    await limitNewPasswords(context.db, context.caller.id);
    return renewPassword(context, context.caller, context.params.id, context.body);
  }),

  route('POST /admin/team/preview', async (context) =>
    reviewStaffList(context.db, context.caller, await uploadOf(context)),
  ),

  route('POST /admin/team', async (context) => {
    const { db, caller } = context;
    const upload = await uploadOf(context);
    const { rows } = await reviewStaffList(db, caller, upload);
    requireAccepted(rows, upload.choices);
    const newcomers = rows.filter(({ status }) => status === 'new').length;
    if (newcomers > 0) await limitNewPasswords(db, caller.id, newcomers);
    // Nobody learns this password. Each coach's own is made later, outside the transaction.
    const { hash } = await makeTemporaryPassword();
    return context.transact((tx) => saveStaffList(tx, context, upload, hash));
  }),

  route('POST /admin/team/remind', async (context) => {
    const { db, caller, mailer } = context;
    await limitNewPasswords(db, caller.id, await countUnusedInvites(db, caller));
    const coachIds = await context.transact((tx) => remindAll(tx, context, caller));
    return { coachIds, byMail: !!mailer };
  }),

  route('POST /admin/team/slips', (context) =>
    makeSlips(context, context.caller, context.body.coachIds),
  ),
];
