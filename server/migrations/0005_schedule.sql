create extension if not exists btree_gist;

-- People are not foreign keys here: the schedule keeps the id of a deleted account.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  gym_id uuid not null references gyms,
  concept_id uuid not null references concepts,
  room text not null,
  local_date date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  coach_id uuid,
  cancelled boolean not null default false,
  swap_id uuid check (swap_id is null or (coach_id is not null and not cancelled)),
  plan_id uuid references plans on delete set null deferrable initially deferred,
  plan_content_id uuid references plan_contents on delete set null deferrable initially deferred,
  series_id uuid,
  import_key text,
  admins_alerted boolean not null default false,
  created_by uuid not null,
  created_at timestamptz not null default now(),
  -- The trigger below keeps these three.
  status text not null,
  revision integer not null,
  record json not null,
  constraint one_session_at_a_time
    exclude using gist (coach_id with =, tstzrange(starts_at, ends_at) with &&)
    where (coach_id is not null and not cancelled)
    deferrable -- checked after the statement, so that a series can move onto its own old times
);
-- A week's rows come from many series and lie far apart, so a week is read from this index alone.
create index on sessions (gym_id, local_date) include (starts_at, id, record);
create index on sessions (coach_id, starts_at) where coach_id is not null;
create index on sessions (gym_id, starts_at) where status in ('unstaffed', 'swap_requested');
create index on sessions (gym_id, starts_at) where status = 'swap_requested';
create index on sessions (series_id) where series_id is not null;
create index on sessions (plan_id) where plan_id is not null;
create index on sessions (plan_content_id) where plan_content_id is not null;
create unique index on sessions (import_key) where import_key is not null;

create table swaps (
  id uuid primary key,
  session_id uuid not null references sessions,
  requester_id uuid not null,
  tagged_user_ids uuid[] not null,
  status text not null default 'open' check (status in ('open', 'taken', 'withdrawn', 'expired')),
  taken_by uuid check ((taken_by is not null) = (status = 'taken')),
  message_id uuid not null,
  note text not null,
  include_plan boolean not null,
  -- When coaches were last told of it. A reminder that fell due before then is not sent.
  told_at timestamptz not null default now(),
  created_at timestamptz not null default clock_timestamp()
);
create index on swaps (session_id);
create index on swaps (requester_id);
create unique index one_open_swap on swaps (session_id) where status = 'open';

create table session_history (
  id bigint generated always as identity,
  session_id uuid not null references sessions,
  action text not null,
  actor_id uuid,
  coach_id uuid,
  previous_start timestamptz,
  at timestamptz not null default clock_timestamp(),
  primary key (session_id, id)
);

create table time_away (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  first_day date not null,
  last_day date not null check (last_day >= first_day)
);
create index on time_away (user_id, last_day);

create type session_record as (
  id uuid, "gymId" uuid, "conceptId" uuid, room text, date date, start text, "end" text,
  "coachId" uuid, "planId" uuid, status text, "createdBy" uuid, "seriesId" uuid,
  swap json, "planSummary" json, revision integer
);

-- A session is read far more often than written, so each write stores it as the API gives it.
create function keep_session_record() returns trigger language plpgsql as $$
declare
  swap json;
  summary json;
begin
  if new.swap_id is not null then
    select json_build_object('id', id, 'asked', (
      select count(*) from unnest(tagged_user_ids) as tagged
      where not exists (
        select from time_away a
        where a.user_id = tagged and new.local_date between a.first_day and a.last_day)))
    into swap from swaps where id = new.swap_id;
  end if;
  if new.plan_content_id is not null then
    select json_build_object('title', title, 'format', format, 'blockMinutes', block_minutes)
    into summary from plan_contents where id = new.plan_content_id;
  end if;
  new.status := case
    when new.cancelled then 'cancelled'
    when new.coach_id is null then 'unstaffed'
    when new.swap_id is not null then 'swap_requested'
    else 'staffed'
  end;
  new.revision := coalesce(old.revision + 1, new.revision, 1);
  new.record := row_to_json(row(
    new.id, new.gym_id, new.concept_id, new.room, new.local_date, iso(new.starts_at),
    iso(new.ends_at), new.coach_id, new.plan_id, new.status, new.created_by, new.series_id,
    swap, summary, new.revision
  )::session_record);
  return new;
end $$;

create trigger keep_record before insert or update on sessions
for each row execute function keep_session_record();
