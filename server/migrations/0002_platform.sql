create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  used_at timestamptz not null default now()
);
create index on sign_ins (user_id);

create table socket_tickets (
  token_hash text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  expires_at timestamptz not null
);

create table idempotency_keys (
  -- Checked at commit. The row is written before the chain is locked, and a check then would lock
  -- the user first, the other way round from deleting an account.
  user_id uuid not null references users on delete cascade deferrable initially deferred,
  call text not null,
  key text not null,
  request_hash text not null,
  answer text,
  created_at timestamptz not null default now(),
  primary key (user_id, call, key)
);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
