import { limits } from '@inhopp/contract/limits';
import type { User } from '@inhopp/contract/directory';
import type { Caller } from '../../platform/callers';
import type { Database, Transaction } from '../../platform/database/database';
import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { rateLimit } from '../../platform/rateLimit';
import { confirmPassword } from '../auth/passwords';
import {
  confirmTwoStep,
  replaceRecoveryCodes,
  startTwoStep,
  turnOffTwoStep,
} from '../auth/twoStep';
import { deleteAccount, previewDeletion } from './deletion';
import { changeEmail, confirmEmail } from './email';
import { exportOwnData } from './export';
import { changePassword, changeProfile, ownProfile } from './profile';

async function withPassword<T>(
  { db, caller, body }: { db: Database; caller: Caller; body: { password: string } },
  work: (tx: Transaction, user: User) => Promise<T>,
): Promise<T> {
  const lockUser = await confirmPassword(db, caller, body.password);
  return db.transaction(async (tx) => work(tx, await lockUser(tx)));
}

const limitExports = rateLimit('exports', limits.exportsPerHour, 3600);

export const account: Feature = {
  routes: [
    route('GET /me', ({ db, caller }) => ownProfile(db, caller)),
    writeRoute('PATCH /me', ({ tx, caller, body }) => changeProfile(tx, caller, body)),
    route('POST /me/password', ({ db, caller, body }) => changePassword(db, caller, body)),
    route('POST /me/email', (call) => changeEmail(call, call.caller, call.body)),
    route('POST /me/email/confirm', (call) => confirmEmail(call, call.caller, call.body.code)),

    route('POST /me/2fa', (call) =>
      withPassword(call, (tx, user) => startTwoStep(tx, user, call.caller.signInId)),
    ),
    route('POST /me/2fa/confirm', async ({ db, caller, body }) => ({
      recoveryCodes: await db.transaction((tx) => confirmTwoStep(tx, caller, body.code)),
    })),
    route('POST /me/2fa/recovery-codes', async (call) => ({
      recoveryCodes: await withPassword(call, replaceRecoveryCodes),
    })),
    route('DELETE /me/2fa', async (call) => {
      await withPassword(call, (tx, user) => turnOffTwoStep(tx, user.id));
    }),

    route('GET /me/export', async ({ db, caller, response }) => {
      await limitExports(db, caller.id);
      return exportOwnData(db, caller, response);
    }),
    route('GET /me/deletion', ({ db, caller }) => previewDeletion(db, caller)),
    route('DELETE /me', ({ db, caller, body }) => deleteAccount(db, caller, body.password), {
      endsSignIn: true,
    }),
  ],
};
