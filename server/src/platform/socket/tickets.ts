import type { Queries } from '../database/queries';
import { prepared } from '../database/sql';
import { digest, newToken } from '../secrets';
import type { Peer } from './hub';

export type TicketHolder = Pick<Peer, 'userId' | 'chainId' | 'signInId'>;

/** URLs end up in logs, so a socket opens with this and not with the sign-in's token. */
export async function issueTicket(db: Queries, signInId: string): Promise<string> {
  const ticket = newToken();
  await db.run(prepared`
    insert into socket_tickets (token_hash, sign_in_id, expires_at)
    select ${digest(ticket)}, id, now() + interval '30 seconds'
    from sign_ins where id = ${signInId} for key share`);
  return ticket;
}

export function redeemTicket(db: Queries, ticket: string): Promise<TicketHolder | undefined> {
  return db.optional(prepared`
    delete from socket_tickets t using sign_ins s, users u
    where t.token_hash = ${digest(ticket)} and t.expires_at > now()
      and s.id = t.sign_in_id and u.id = s.user_id and u.active
    returning t.sign_in_id, s.user_id, u.chain_id`);
}
