alter table channels add column last_position bigint not null default 0;

create function is_member(u users, c channels) returns boolean
language sql immutable
return u.active and u.chain_id = c.chain_id and (
  c.id = any (u.gym_ids) or c.id = any (u.concept_ids)
  or (u.role = 'admin' and c.concept_id is not null)
);

create table images (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  -- Null until the image is posted.
  channel_id uuid references channels,
  width integer not null,
  height integer not null,
  picture bytea not null,
  thumbnail bytea not null,
  created_at timestamptz not null default now()
);
create index on images (owner_id);
create index on images (created_at) where channel_id is null;

create table messages (
  id uuid primary key,
  channel_id uuid not null references channels,
  -- Its place in the conversation: 1, 2, 3 and so on, with no gaps.
  position bigint not null,
  -- The channel's change number when it was posted or last changed.
  seq bigint not null,
  sender_id uuid not null,
  text text not null default '',
  image_id uuid references images deferrable initially deferred,
  swap_id uuid,
  swap jsonb check ((swap is null) = (swap_id is null)),
  erased boolean not null default false,
  created_at timestamptz not null default clock_timestamp(),
  unique (channel_id, position),
  unique (channel_id, seq)
);
create index on messages (channel_id, position) where erased;
create index on messages (sender_id, channel_id, position) where not erased;
create index on messages (swap_id) where swap_id is not null;
create index on messages (image_id) where image_id is not null;

-- A member without a row has been in the channel from its start, and has read nothing.
create table channel_reads (
  user_id uuid not null references users on delete cascade,
  channel_id uuid not null references channels,
  position bigint not null,
  primary key (user_id, channel_id)
);

-- What was said before someone joined a channel is there to read, but is not unread.
create function start_reading_here() returns trigger language plpgsql as $$
begin
  insert into channel_reads (user_id, channel_id, position)
  select new.id, c.id, c.last_position from channels c
  where c.chain_id = new.chain_id and c.last_position > 0
    and is_member(new, c) and (tg_op = 'INSERT' or not is_member(old, c))
  on conflict (user_id, channel_id) do update set position = excluded.position;
  return null;
end $$;

create trigger start_reading after insert or update of gym_ids, concept_ids, role, active on users
for each row execute function start_reading_here();
