import type { Language } from '@inhopp/contract/choices';
import { wordMessage } from '@inhopp/contract/noticeWording';
import type { Push } from '@inhopp/contract/notifications';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';
import type { UsersPush } from './devicePush';

// More than a lock screen shows, and under the services' 4,096 bytes even if every one is escaped.
const maxCharacters = 400;

export type MessageDetails = Record<'id' | 'channelId' | 'channel' | 'sender' | 'text', string> & {
  position: number;
};

/** Selects the MessageDetails of one message. */
export const messageDetails = (messageId: string): Sql => sql`
  select m.id, m.channel_id, m.position, s.name as sender,
    coalesce(
      (select name from gyms where id = m.channel_id),
      (select name from concepts where id = m.channel_id)) as channel,
    case when length(m.text) > ${maxCharacters} then left(m.text, ${maxCharacters}) || '…'
      else m.text end as text
  from messages m join users s on s.id = m.sender_id where m.id = ${messageId}`;

/** The `from` and `where` that give `users u` who should be told of `messages m`. */
export const recipients = (messageId: string): Sql => sql`
  from messages m join channels c on c.id = m.channel_id join users u on is_member(u, c)
  where m.id = ${messageId} and not m.erased and u.id <> m.sender_id
    and not exists (select from notification_prefs p where p.user_id = u.id and not p.chat)`;

export const pushOfMessage = (message: MessageDetails & { language: Language }): Push => ({
  id: message.id,
  ...wordMessage(message, message.language),
  subject: { channelId: message.channelId, position: message.position },
});

export async function unreadMessagePushes(
  db: Queries,
  messageId: string,
  userIds: string[],
): Promise<UsersPush[]> {
  const rows = await db.all<MessageDetails & { userId: string; language: Language }>(sql`
    select * from (${messageDetails(messageId)}) message, (
      select u.id as user_id, u.language ${recipients(messageId)}
      and u.id = any(${userIds}) and not exists (
        select from channel_reads r
        where r.user_id = u.id and r.channel_id = c.id and r.position >= m.position)
    ) recipient`);
  return rows.map((row) => ({ userId: row.userId, push: pushOfMessage(row) }));
}
