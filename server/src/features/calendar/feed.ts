import type { Language } from '@inhopp/contract/choices';
import type { Session } from '@inhopp/contract/sessions';
import ical, { escape, foldLines, type ICalEventData } from 'ical-generator';
import { appUrl } from '../../platform/appUrl';
import { type Member, memberColumns } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { forEachYielding } from '../../platform/forEachYielding';
import { found } from '../../platform/problem';
import { rateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { ledBy } from '../schedule/records';

/** A link's owner, and its gym if it has one. */
interface Link extends Member {
  language: Language;
  gymId: string | null;
  gymName: string | null;
}

interface FeedSession extends Pick<
  Session,
  'id' | 'start' | 'end' | 'room' | 'status' | 'revision'
> {
  concept: string;
  gym: string;
  coach: string | null;
  plan: string | null;
}

const wordsIn = {
  en: { needsCoach: 'Needs coach', formerCoach: 'Former coach', swap: 'Swap requested' },
  sv: { needsCoach: 'Instruktör saknas', formerCoach: 'Tidigare instruktör', swap: 'Vikarie söks' },
};

const refreshSeconds = 3_600;
const limitFetches = rateLimit('calendar', 120, 3_600);

async function findLink(db: Queries, token: string): Promise<Link> {
  return found(
    await db.optional<Link>(sql`
      select ${memberColumns}, u.language, l.gym_id, g.name as gym_name
      from calendar_links l join users u on u.id = l.user_id left join gyms g on g.id = l.gym_id
      where l.token = ${token}`),
  );
}

function entriesOf(db: Queries, link: Link): Promise<FeedSession[]> {
  return db.all(sql`
    select s.id, s.starts_at as start, s.ends_at as "end", s.room, s.status, s.revision,
      c.name as concept, g.name as gym, split_part(u.name, ' ', 1) as coach, p.title as plan
    from sessions s join gyms g on g.id = s.gym_id join concepts c on c.id = s.concept_id
      left join users u on u.id = s.coach_id left join plan_contents p on p.id = s.plan_content_id
    where ${link.gymId ? sql`s.gym_id = ${link.gymId}` : ledBy(link)} and not s.cancelled
      and s.local_date between (now() at time zone g.timezone)::date - 30
        and (now() at time zone g.timezone)::date + 366
    order by s.starts_at, s.id`);
}

function eventOf(entry: FeedSession, { gymId, language }: Link, origin: string): ICalEventData {
  const { id, status, start, end, revision } = entry;
  const words = wordsIn[language];
  const coach = status === 'unstaffed' ? words.needsCoach : (entry.coach ?? words.formerCoach);
  const url = `${origin}/app/sessions/${id}`;
  return {
    // An admin may have both calendars, and some apps show only one event for each id.
    id: `${id}@${gymId ? 'gym.' : ''}inhopp`,
    sequence: revision,
    start,
    end,
    summary: [entry.concept, gymId && coach, status === 'swap_requested' && words.swap]
      .filter(Boolean)
      .join(' · '),
    location: [entry.gym, entry.room].filter(Boolean).join(', '),
    // Google shows no event's URL, so it stands here too.
    description: [!gymId && entry.plan, url].filter(Boolean).join('\n'),
    url,
  };
}

/** The library measures each character by itself, which is needed only past ASCII. */
function fold(line: string): string {
  const bytes = Buffer.byteLength(line);
  if (bytes <= 74) return line;
  return bytes > line.length ? foldLines(line) : line.replace(/.{74}(?=.)/g, '$&\r\n ');
}

export async function calendarFeed(services: Services, token: string): Promise<Buffer> {
  const { db } = services;
  const link = await findLink(db, token);
  await limitFetches(db, token);
  const origin = await appUrl(db, services, link.chainId);
  const calendar = ical({
    // The library escapes an event's text, but not the calendar's name.
    name: escape(link.gymName ? `Inhopp · ${link.gymName}` : 'Inhopp', false),
    prodId: { company: 'Inhopp', product: 'Inhopp' },
    ttl: refreshSeconds,
  });

  // Written all at once, a large gym's year would hold the server up for a second or more.
  const lastLine = 'END:VCALENDAR';
  let text = calendar.toString().slice(0, -lastLine.length);
  await forEachYielding(await entriesOf(db, link), (entry) => {
    const event = calendar.createEvent(eventOf(entry, link, origin));
    text += event.toString().replace(/[^\r\n]+/g, fold);
  });
  return Buffer.from(`${text}${lastLine}\r\n`);
}
