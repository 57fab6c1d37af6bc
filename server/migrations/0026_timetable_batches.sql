-- What one import or copy did, so that it can be undone. People are ids, as in the schedule.
create table timetable_batches (
  id uuid primary key default gen_random_uuid(),
  chain_id uuid not null references chains on delete cascade,
  kind text not null check (kind in ('import', 'copy')),
  gym_ids uuid[] not null,
  first_day date not null,
  last_day date not null,
  -- Undoing it empties these four.
  added_ids uuid[] not null,
  added_concept_ids uuid[] not null default '{}',
  -- Each session's own and regular values, before and after.
  changed jsonb not null,
  -- Each session as it was, with its history.
  removed jsonb not null,
  undone boolean not null default false,
  created_by uuid not null,
  created_at timestamptz not null default clock_timestamp()
);
create index on timetable_batches (chain_id, created_at);
