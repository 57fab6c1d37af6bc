import type { DeletionPreview } from '@inhopp/contract/account';
import type { Caller } from '../../platform/callers';
import type { Database } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { eraseStoredAnswers } from '../../platform/http/idempotency';
import { Problem } from '../../platform/problem';
import { deleteAttempts } from '../auth/lock';
import { confirmPassword } from '../auth/passwords';
import { endSignIns } from '../auth/signIns';
import { eraseMessagesOf } from '../chat/erase';
import { lockChain } from '../directory/chainLock';
import { countFutureSessions, forgetCoach } from '../schedule/people';
import { gymLeftWithoutAdmin } from '../staff/lastAdmin';
import { ownProfile } from './profile';

export async function previewDeletion(db: Database, caller: Caller): Promise<DeletionPreview> {
  const user = await ownProfile(db, caller);
  return {
    futureSessions: await countFutureSessions(db, user.id, user.gymIds),
    lastAdminOf: (await gymLeftWithoutAdmin(db, user)) ?? null,
  };
}

export async function deleteAccount(db: Database, caller: Caller, password: string): Promise<void> {
  const { id, chainId } = caller;
  const lockUser = await confirmPassword(db, caller, password);
  await db.transaction(async (tx) => {
    await lockChain(tx, chainId);
    const user = await lockUser(tx);
    const gym = await gymLeftWithoutAdmin(tx, user);
    if (gym) throw new Problem('last_admin', { gym });
    await forgetCoach(tx, user);
    await eraseMessagesOf(tx, chainId, id);
    await endSignIns(tx, id);
    await deleteAttempts(tx, user.email);
    await eraseStoredAnswers(tx, chainId);
    // Plans, devices, notifications and all else that is the user's own go with this row.
    await tx.run(sql`delete from users where id = ${id}`);
    tx.publish({ chainId }, { type: 'person_removed', id });
  });
}
