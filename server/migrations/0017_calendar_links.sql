create table calendar_links (
  -- Not hashed, since its owner is shown the same link again.
  token text primary key,
  user_id uuid not null references users on delete cascade,
  -- Null for the user's own sessions.
  gym_id uuid references gyms on delete cascade,
  created_at timestamptz not null default now()
);
create unique index one_calendar_link on calendar_links (user_id, coalesce(gym_id, user_id));

-- Deleted and not just refused, so that a link stays dead if the account or the rights come back.
create function end_calendar_links() returns trigger language plpgsql as $$
begin
  delete from calendar_links
  where user_id = new.id and not (new.active and (gym_id is null or runs_gym(new, gym_id)));
  return null;
end $$;

create trigger end_calendar_links after update of active, admin_gym_ids on users
for each row execute function end_calendar_links();
