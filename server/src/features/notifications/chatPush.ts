import type { Language } from '@inhopp/contract/choices';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { job } from '../../platform/jobs/worker';
import { deviceSignIns } from './devices';
import { recipients, messageDetails, pushOfMessage, type MessageDetails } from './messagePush';
import { pushToChannel } from './pushJobs';

type LanguageGroup = MessageDetails & { language: Language; userIds: string[]; anyDevice: boolean };

/** Pushes a message that the transaction has posted to those in its channel who want it. */
export async function pushChatMessage(tx: Transaction, messageId: string): Promise<void> {
  const groups = await tx.all<LanguageGroup>(sql`
    with recipient as (select u.id, u.language ${recipients(messageId)})
    select *, exists (select from recipient u where exists (${deviceSignIns})) as any_device
    from (${messageDetails(messageId)}) message,
      (select language, json_agg(id) as user_ids from recipient group by language) by_language`);
  for (const group of groups) {
    tx.publish({ userIds: group.userIds }, { type: 'push', push: pushOfMessage(group) });
  }
  if (groups[0]?.anyDevice) tx.jobs.push(job(pushToChannel, { messageId }));
}
