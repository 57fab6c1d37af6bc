import type { NotificationPrefs, PrefsChange } from '@inhopp/contract/notifications';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared } from '../../platform/database/sql';
import { publishToAdmins } from '../directory/users';

export async function readPrefs(db: Queries, userId: string): Promise<NotificationPrefs> {
  const stored = await db.optional<NotificationPrefs>(prepared`
    select user_id, chat, swaps, assigned, email from notification_prefs where user_id = ${userId}`);
  return stored ?? { userId, chat: true, swaps: true, assigned: true, email: true };
}

export async function changePrefs(
  tx: Transaction,
  user: Member,
  { chat, swaps, assigned, email }: PrefsChange,
): Promise<NotificationPrefs> {
  const userId = user.id;
  const prefs = await tx.one<NotificationPrefs>(prepared`
    insert into notification_prefs as p (user_id, chat, swaps, assigned, email)
    values (${userId}, ${chat ?? true}, ${swaps ?? true}, ${assigned ?? true}, ${email ?? true})
    on conflict (user_id) do update set
      chat = coalesce(${chat}, p.chat),
      swaps = coalesce(${swaps}, p.swaps),
      assigned = coalesce(${assigned}, p.assigned),
      email = coalesce(${email}, p.email)
    returning user_id, chat, swaps, assigned, email`);
  tx.publish({ userIds: [userId] }, { type: 'notification_prefs_changed', prefs });
  publishToAdmins(tx, user);
  return prefs;
}
