-- Ids only: the wording is made on reading, so it follows renames, deletions and the language.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  actor_id uuid,
  -- The session's id, gym, concept and start, as they were at the time.
  session jsonb,
  count integer not null,
  read boolean not null default false,
  created_at timestamptz not null default now()
);
create index on notifications (user_id, position) include (read);
create index on notifications (created_at);

-- A user with no row has everything on.
create table notification_prefs (
  user_id uuid primary key references users on delete cascade,
  chat boolean not null,
  swaps boolean not null,
  assigned boolean not null
);

create table device_tokens (
  token text primary key,
  sign_in_id uuid not null unique references sign_ins on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  updated_at timestamptz not null default now()
);
