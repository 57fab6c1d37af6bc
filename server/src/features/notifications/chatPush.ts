import type { Language } from '@inhopp/contract/choices';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { job } from '../../platform/jobs/worker';
import { phoneSignIns } from './devices';
import { listeners, messageFacts, pushOfMessage, type MessageFacts } from './messagePush';
import { pushToListeners } from './phoneJobs';

type LanguageGroup = MessageFacts & { language: Language; userIds: string[]; anyPhone: boolean };

/** Pushes a message that the transaction has posted to those in its channel who want it. */
export async function pushChatMessage(tx: Transaction, messageId: string): Promise<void> {
  const groups = await tx.all<LanguageGroup>(sql`
    with listener as (select u.id, u.language ${listeners(messageId)})
    select *, exists (select from listener u where exists (${phoneSignIns})) as any_phone
    from (${messageFacts(messageId)}) message,
      (select language, json_agg(id) as user_ids from listener group by language) spoken`);
  for (const group of groups) {
    tx.publish({ userIds: group.userIds }, { type: 'push', push: pushOfMessage(group) });
  }
  if (groups[0]?.anyPhone) tx.jobs.push(job(pushToListeners, { messageId }));
}
