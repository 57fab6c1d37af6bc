import type { Message, MessageRange } from '@inhopp/contract/chat';
import { limits } from '@inhopp/contract/limits';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { limit, prepared } from '../../platform/database/sql';
import { requireMember } from './membership';
import { asSeenBy, messageColumns } from './messageRecord';

function changesAfter(db: Queries, channelId: string, seq: number): Promise<Message[]> {
  return db.all(prepared`
    select ${messageColumns} from messages m where m.channel_id = ${channelId} and m.seq > ${seq}
    order by m.seq ${limit(limits.changePage)}`);
}

async function pageBefore(db: Queries, channelId: string, position: number): Promise<Message[]> {
  const newestFirst = await db.all<Message>(prepared`
    select ${messageColumns} from messages m
    where m.channel_id = ${channelId} and m.position < ${position}
    order by m.position desc ${limit(limits.messagePage)}`);
  return newestFirst.reverse();
}

export async function messagesIn(
  db: Queries,
  caller: Member,
  channelId: string,
  { after, before = Number.MAX_SAFE_INTEGER }: MessageRange,
): Promise<Message[]> {
  await requireMember(db, caller.id, channelId);
  const messages = await (after === undefined
    ? pageBefore(db, channelId, before)
    : changesAfter(db, channelId, after));
  return messages.map((message) => asSeenBy(caller, message));
}
