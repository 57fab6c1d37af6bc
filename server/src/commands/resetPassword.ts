import { email as emailSchema } from '@inhopp/contract/fields';
import { makeTemporaryPassword, setTemporaryPassword } from '../features/auth/temporaryPassword';
import { turnOffTwoStep } from '../features/auth/twoStep';
import { sql } from '../platform/database/sql';
import { StartupError } from '../platform/startupError';
import type { Settings } from '../settings';
import { withDatabase } from './withDatabase';

export async function printTemporaryPassword(
  settings: Settings,
  email: string,
  { twoStepOff }: { twoStepOff: boolean },
): Promise<void> {
  const { password, hash } = await makeTemporaryPassword();
  const user = await withDatabase(settings, (db) =>
    db.transaction(async (tx) => {
      const [id] = await tx.column<string>(sql`
        select id from users where email = ${emailSchema.safeParse(email).data} and active`);
      if (!id) throw new StartupError(`No active account has the email ${email}`);
      if (twoStepOff) await turnOffTwoStep(tx, id);
      return setTemporaryPassword(tx, id, hash);
    }),
  );
  console.log(`Temporary password for ${user.email}: ${password}`);
  if (user.twoStep) console.log('Two-step verification is still on. --two-step-off turns it off.');
}
