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
  updated_at timestamptz not null
);
create index on plans (owner_id);
create index on plans (content_id);
