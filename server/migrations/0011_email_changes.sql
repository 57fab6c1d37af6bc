-- A new address that waits for its code. Only the sign-in that gave the password can confirm it.
create table email_changes (
  sign_in_id uuid primary key references sign_ins on delete cascade,
  email text not null,
  code_hash text not null,
  expires_at timestamptz not null
);

-- Whose concepts were removed, and which: {coachId, conceptIds}.
alter table notifications add column removal jsonb;
