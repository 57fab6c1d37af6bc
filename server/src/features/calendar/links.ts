import type { CalendarLink } from '@inhopp/contract/calendar';
import { appUrl } from '../../platform/appUrl';
import type { Caller } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { newToken } from '../../platform/secrets';
import type { Services } from '../../platform/services';

export async function linksOf(services: Services, caller: Caller): Promise<CalendarLink[]> {
  const { db } = services;
  const feedUrl = `${await appUrl(db, services, caller.chainId)}/calendar.ics?token=`;
  return db.all(sql`
    select gym_id, ${feedUrl} || token as url, created_at
    from calendar_links where user_id = ${caller.id} order by created_at`);
}

export async function makeLink(
  services: Services,
  caller: Caller,
  gymId: string | null,
): Promise<CalendarLink> {
  // The lock keeps a link from slipping in just as the account or the rights end.
  await services.db.run(sql`
    insert into calendar_links (token, user_id, gym_id)
    select ${newToken()}, u.id, ${gymId} from users u
    where u.id = ${caller.id} and ${gymId ? sql`runs_gym(u, ${gymId})` : sql`u.active`} for share
    on conflict do nothing`);
  return found((await linksOf(services, caller)).find((link) => link.gymId === gymId));
}

export async function endLink(db: Queries, userId: string, gymId: string | null): Promise<void> {
  await db.run(sql`
    delete from calendar_links where user_id = ${userId} and gym_id is not distinct from ${gymId}`);
}

/** For the user's data export, which holds no secret. */
export function exportLinks(db: Queries, userId: string): Promise<Omit<CalendarLink, 'url'>[]> {
  return db.all(prepared`
    select gym_id, created_at from calendar_links where user_id = ${userId} order by created_at`);
}
