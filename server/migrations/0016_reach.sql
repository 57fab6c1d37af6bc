-- Every subscription is bound to this pair, so it is made once and never replaced.
create table web_push_keys (
  only_row boolean primary key default true check (only_row),
  public_key text not null,
  private_key text not null
);

alter table device_tokens
  drop constraint device_tokens_platform_check,
  add check (platform in ('ios', 'android', 'web')),
  -- A browser's encryption keys, and whom its push service may contact about our pushes.
  add keys jsonb,
  add contact text,
  -- The last push was not accepted. Pushes go on, but mail no longer waits for them.
  add failing boolean not null default false;

alter table notification_prefs add email boolean not null default true;

-- Notices that may yet be mailed.
create table pending_mail (
  notice_id uuid primary key references notifications on delete cascade
);

create table mail_recipients (
  user_id uuid primary key references users on delete cascade,
  -- Not hashed, since every mail repeats it. All that it can do is switch these mails off.
  unsubscribe_token text not null unique default gen_random_uuid(),
  next_mail_at timestamptz not null default '-infinity',
  -- The address at which the last mail was refused. A corrected address no longer matches it.
  failed_address text
);
