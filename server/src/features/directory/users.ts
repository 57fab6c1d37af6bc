import type { User } from '@inhopp/contract/directory';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql } from '../../platform/database/sql';

/** A User, from `users u`. */
export const userColumns = sql`
  u.id, u.email, u.name, u.language, u.chain_id, u.role, u.gym_ids, u.admin_gym_ids, u.concept_ids,
  u.active, u.created_at, u.has_signed_in, u.totp_secret is not null as two_step,
  u.temporary_password_until is not null as password_is_temporary,
  u.phone, u.shares_phone is true as shares_phone`;

export function findUser(db: Queries, id: string): Promise<User | undefined> {
  return db.optional(prepared`select ${userColumns} from users u where u.id = ${id}`);
}

/** Tells a user's admins that their list of coaches has changed. */
export function publishToAdmins(
  tx: Transaction,
  { chainId, gymIds }: Pick<User, 'chainId' | 'gymIds'>,
): void {
  tx.publish({ chainId, adminsOf: gymIds }, { type: 'coaches_stale' });
}

/** Call after any change to a user. */
export function publishUser(tx: Transaction, user: User): void {
  tx.publish({ userIds: [user.id] }, { type: 'me_changed', user });
  publishToAdmins(tx, user);
}

/** Tells the chain of a new or renamed colleague. */
export function publishPerson(tx: Transaction, { id, name, chainId }: User): void {
  tx.publish({ chainId }, { type: 'person_changed', person: { id, name } });
}
