import { memberColumns, type Member } from '../../../platform/callers';
import type { Transaction } from '../../../platform/database/database';
import { sql } from '../../../platform/database/sql';
import { found } from '../../../platform/problem';
import { changePrefs } from '../prefs';

export async function unsubscribe(tx: Transaction, token: string): Promise<void> {
  const member = await tx.optional<Member>(sql`
    select ${memberColumns} from mail_recipients r join users u on u.id = r.user_id
    where r.unsubscribe_token = ${token} for key share of u`);
  await changePrefs(tx, found(member), { email: false });
}
