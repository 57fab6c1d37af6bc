-- Invites that have yet to reach their coach. The password is made only as it is mailed or shown.
create table waiting_invites (
  user_id uuid primary key references users on delete cascade,
  queued_at timestamptz not null default now(),
  -- Null where it is not to be mailed, or not tried again.
  mail_at timestamptz,
  mail_failed boolean not null default false
);
create index on waiting_invites (mail_at) where mail_at is not null;
