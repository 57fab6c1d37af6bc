create table setup_codes (
  code_hash text primary key,
  first_chain_only boolean not null default false,
  expires_at timestamptz not null
);
