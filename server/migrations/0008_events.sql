create table events (
  id uuid primary key default gen_random_uuid(),
  gym_id uuid not null references gyms,
  title text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  place text not null,
  description text not null
);
create index on events (gym_id, ends_at);
