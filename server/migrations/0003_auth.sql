create table setup_codes (
  code_hash text primary key,
  first_chain_only boolean not null default false,
  expires_at timestamptz not null
);

-- Keyed by email and not by user, so that an email with no account behaves like any other.
create table sign_in_tries (
  email_hash text primary key,
  failures integer not null default 0,
  -- Tries whose password or code is being checked right now.
  checking integer not null default 1,
  locked_until timestamptz,
  tried_at timestamptz not null default now()
);

-- A sign-in that has passed the password and waits for its code.
create table sign_in_challenges (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  mailed_code_hash text,
  expires_at timestamptz not null
);
create index on sign_in_challenges (user_id);

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  failures integer not null default 0,
  expires_at timestamptz not null
);

create table two_step_setups (
  sign_in_id uuid primary key references sign_ins on delete cascade,
  secret text not null,
  expires_at timestamptz not null
);

create table recovery_codes (
  user_id uuid not null references users on delete cascade,
  code_hash text not null,
  primary key (user_id, code_hash)
);

-- The 30-second step of the last authenticator code accepted. Only later ones are accepted next.
alter table users add column totp_step bigint;
