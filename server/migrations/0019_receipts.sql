-- Answers that may hold a secret, encrypted so that only a repeat of their request can read them.
create table receipts (
  id text primary key,
  key_hash text not null,
  -- Null while the call is running, and empty once erased.
  sealed_answer bytea,
  -- Whose people the answer may quote.
  chain_id uuid,
  created_at timestamptz not null default now()
);
create index on receipts (key_hash);

create index on idempotency_keys (key);
