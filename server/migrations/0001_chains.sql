create function iso(moment timestamptz) returns text
language sql stable
return to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create table chains (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  -- Random rather than counted, so that a restored backup never repeats a version.
  schedule_version uuid not null default gen_random_uuid()
);

create table gyms (
  id uuid primary key default gen_random_uuid(),
  chain_id uuid not null references chains,
  name text not null,
  timezone text not null
);
create index on gyms (chain_id);

create table concepts (
  id uuid primary key default gen_random_uuid(),
  chain_id uuid not null references chains,
  name text not null,
  color text not null,
  icon text not null
);
create index on concepts (chain_id);

-- A channel has the id of its gym or concept.
create table channels (
  id uuid primary key,
  chain_id uuid not null references chains,
  gym_id uuid references gyms,
  concept_id uuid references concepts,
  last_seq bigint not null default 0,
  check (num_nonnulls(gym_id, concept_id) = 1 and id = coalesce(gym_id, concept_id))
);
create index on channels (chain_id);

create table users (
  id uuid primary key default gen_random_uuid(),
  chain_id uuid not null references chains,
  email text not null unique,
  name text not null,
  language text not null check (language in ('sv', 'en')),
  role text not null check (role in ('coach', 'admin')),
  -- Arrays, so that one row gives a request its whole scope. Gyms and concepts are never deleted.
  gym_ids uuid[] not null default '{}',
  concept_ids uuid[] not null default '{}',
  active boolean not null default true,
  password_hash text not null,
  temporary_password_until timestamptz,
  totp_secret text,
  has_signed_in boolean not null default false,
  created_at timestamptz not null default now()
);
create index on users (chain_id);
create index on users using gin (gym_ids) with (fastupdate = off);
