create extension if not exists pg_trgm;

-- A row is never changed. An edit adds one, so a session that has started keeps the one it had.
create table plan_contents (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  title text not null,
  format text not null,
  blocks jsonb not null,
  block_minutes integer[] not null,
  total_minutes integer not null
);
create index on plan_contents (owner_id);

create table plans (
  id uuid primary key,
  chain_id uuid not null references chains,
  owner_id uuid not null references users on delete cascade,
  concept_id uuid not null references concepts,
  content_id uuid not null references plan_contents on delete cascade,
  shared boolean not null,
  copied_from_id uuid,
  from_conflict boolean not null,
  -- Lower-cased by the server: under the C locale the database's own lower() misses Å, Ä and Ö.
  search_title text not null,
  updated_at timestamptz(3) not null,
  -- The time that the device gave the edit. It knows this version by it until it gets an answer.
  sent_updated_at timestamptz(3) not null
);
create index on plans (owner_id);
create index on plans (content_id);
create index bank_by_date on plans (chain_id, updated_at, id) include (search_title) where shared;
create index bank_by_concept on plans (concept_id, updated_at, id) where shared;
create index bank_by_title on plans using gin (search_title gin_trgm_ops) where shared;

-- The edits that a plan has received, so that one sent twice counts once.
create table plan_edits (
  plan_id uuid not null references plans on delete cascade,
  edit_hash text not null,
  conflict_copy_id uuid,
  primary key (plan_id, edit_hash)
);

-- Devices make plan ids, so without this an edit that waited offline would bring a plan back.
create table deleted_plans (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade
);
create index on deleted_plans (owner_id);
