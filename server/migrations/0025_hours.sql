set constraints all immediate;

alter table sessions
  -- Who has had the session and given it up. The first had it first, and the last had it last.
  add column former_coach_ids uuid[] not null default '{}',
  -- The last change that was made after it had ended.
  add column corrected_at timestamptz;
create index on sessions using gin (former_coach_ids) with (fastupdate = off)
  where former_coach_ids <> '{}';
-- For who got out of a session at a given time, without reading all that they ever gave up.
create index on sessions (starts_at, ends_at) where former_coach_ids <> '{}';

-- Where a session that had ended counted, until it was moved or its coach was taken off it.
-- The session may have been deleted since, after a move to a coming day.
create table withdrawn_hours (
  coach_id uuid not null,
  local_date date not null,
  gym_id uuid not null references gyms on delete cascade,
  session_id uuid not null,
  concept_id uuid not null references concepts on delete cascade,
  starts_at timestamptz not null,
  reason text not null check (reason in ('moved', 'taken_off')),
  corrected_at timestamptz not null,
  primary key (coach_id, local_date, gym_id, session_id)
);
create index on withdrawn_hours (gym_id, local_date);

with entries as (
  -- Coaches were set on many sessions in one statement only when a series was added or changed
  -- hands, or its coach left. Nobody steps in for those who had a session before that.
  select h.*, action in ('assigned', 'unassigned')
    and least(at - lag(at) over alike, lead(at) over alike - at) <= interval '100 ms' as is_fresh_start
  from session_history h join sessions s on s.id = h.session_id
  where action in ('assigned', 'unassigned', 'took', 'traded', 'expired')
  -- A transaction's rows share xmin. So do all rows after a restore, and then the time decides.
  window alike as (
    partition by h.xmin::text, action, actor_id, h.coach_id,
      case when action = 'assigned' then coalesce(s.series_id, s.id) end
    order by at)
), holders as (
  select session_id, holder.coach_id,
    row_number() over (partition by session_id order by id, step) as place,
    row_number() over (partition by session_id, holder.coach_id order by id desc, step desc) = 1
      as is_latest
  from (
    select *, max(id) filter (where is_fresh_start) over (partition by session_id) as start_id
    from entries
  ) entry, lateral (
    values (1, entry.coach_id), (2, case when action in ('took', 'traded') then actor_id end)
  ) holder (step, coach_id)
  where holder.coach_id is not null
    and (start_id is null or id > start_id or (id = start_id and action = 'assigned'))
), former as (
  select s.id, array_agg(h.coach_id order by place) as coach_ids
  from holders h join sessions s on s.id = h.session_id
  where place = 1 or (is_latest and h.coach_id is distinct from s.coach_id)
  group by s.id having bool_or(h.coach_id is distinct from s.coach_id)
)
update sessions s set former_coach_ids = former.coach_ids from former where former.id = s.id;

update sessions s set corrected_at = latest.at
from (
  select session_id, max(at) as at from session_history
  where action in ('assigned', 'unassigned', 'moved', 'changed', 'cancelled', 'restored')
  group by session_id
) latest
-- A session that was added afterwards got its coach in the same moment, which is no correction.
where latest.session_id = s.id and latest.at >= s.ends_at
  and (latest.at > s.created_at + interval '1 minute' or s.cancelled or s.former_coach_ids <> '{}');

update chains set schedule_version = gen_random_uuid();
