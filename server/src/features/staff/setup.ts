import type { SignedIn } from '@inhopp/contract/auth';
import type { AnswerOf, ParsedBodyOf } from '@inhopp/contract/calls';
import type { Member } from '../../platform/callers';
import type { Database } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { hashNewPassword } from '../auth/passwords';
import { checkSetupCode, redeemSetupCode } from '../auth/setupCodes';
import { startSignIn } from '../auth/signIns';
import { addConcepts } from '../directory/concepts';
import { addGym } from '../directory/gyms';
import { addMembers } from './members';
import { distinctNames } from './names';

/** Creates a chain with its first gym, concepts and admin. A refusal leaves the code unused. */
export async function setUpChain(
  db: Database,
  setup: ParsedBodyOf<'POST /setup'>,
): Promise<SignedIn> {
  // Before hashing, so that a stranger without a code cannot keep the server busy.
  await checkSetupCode(db, setup.code);
  const passwordHash = await hashNewPassword(setup.password);

  return db.transaction(async (tx) => {
    await redeemSetupCode(tx, setup.code);
    const { id: chainId } = await tx.one<{ id: string }>(
      sql`insert into chains (name) values (${setup.chainName}) returning id`,
    );
    const gym = await addGym(tx, { chainId, name: setup.gymName, timezone: setup.timezone });
    await addConcepts(
      tx,
      chainId,
      distinctNames(setup.concepts).map((name) => ({ name })),
    );
    const { email, name, language } = setup;
    const [admin] = await addMembers(tx, { chainId, passwordHash }, [
      { email, name, language, gymIds: [gym.id], adminGymIds: [gym.id], conceptIds: [] },
    ]);
    return startSignIn(tx, found(admin).id);
  });
}

export function firstSteps(
  db: Database,
  { id, chainId, gymIds }: Member,
): Promise<AnswerOf<'GET /admin/first-steps'>> {
  return db.one(prepared`
    select
      exists (
        select from users where chain_id = ${chainId} and gym_ids && ${gymIds} and id <> ${id}
      ) as has_coaches,
      exists (select from sessions where gym_id = any(${gymIds})) as has_sessions`);
}
