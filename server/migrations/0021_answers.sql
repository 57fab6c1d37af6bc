set constraints all immediate;

-- Whom a request is put to, if not everyone, and the session that its requester takes in return.
alter table swaps
  add column to_user_ids uuid[] not null default '{}',
  add column in_return_id uuid,
  drop constraint swaps_reason_check,
  add check (reason in (
    'assigned', 'unassigned', 'cancelled', 'admin_withdrew', 'trade_declined', 'trade_lapsed'));

-- The same for the session's open request, since its record is made from its own row.
alter table sessions
  add column chosen_ids uuid[] not null default '{}',
  add column in_return_id uuid,
  add check (swap_id is not null or chosen_ids = '{}'),
  add check (in_return_id is null or cardinality(chosen_ids) = 1);
create index on sessions (in_return_id) where in_return_id is not null;

-- For undoing a trade: the request that it ended, and the session that was given for this one.
alter table session_history add column swap_id uuid, add column in_return_id uuid;

-- What each coach has made of a session's latest need for a coach.
create table gap_answers (
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  answer text not null check (answer in ('seen', 'declined', 'taken_off')),
  primary key (session_id, user_id)
);
create index on gap_answers (user_id);

insert into gap_answers (session_id, user_id, answer)
select s.id, u.id, 'taken_off'
from sessions s, users u, lateral (
  select action, coach_id from session_history
  where session_id = s.id and action not in ('changed', 'undid') order by id desc limit 1
) latest
where s.status = 'unstaffed' and latest.action = 'unassigned' and u.id = latest.coach_id;

update messages set swap = swap || '{"toUserIds": [], "inReturnId": null}' where swap_id is not null;
create index on messages (channel_id, position) include (sender_id) where swap_id is not null;
create index on messages (channel_id, position) where swap ->> 'status' = 'open';

-- The record is rewritten only with its row. So it may hold only that row's columns, and facts from
-- rows that never change, such as a plan's content.
create or replace function keep_session_record() returns trigger language plpgsql as $$
declare
  swap json;
  summary json;
begin
  if new.swap_id is not null then
    swap := json_build_object('id', new.swap_id, 'asked', cardinality(new.asked_ids));
  end if;
  if new.chosen_ids <> '{}' then
    swap := swap::jsonb
      || jsonb_build_object('toUserIds', new.chosen_ids, 'inReturnId', new.in_return_id);
  end if;
  if new.plan_content_id is not null then
    select json_build_object('title', title, 'format', format, 'blockMinutes', block_minutes)
    into summary from plan_contents where id = new.plan_content_id;
  end if;
  new.status := case
    when new.cancelled then 'cancelled'
    when new.coach_id is null then 'unstaffed'
    when new.swap_id is not null then 'swap_requested'
    else 'staffed'
  end;
  new.revision := coalesce(old.revision + 1, new.revision, 1);
  new.record := row_to_json(row(
    new.id, new.gym_id, new.concept_id, new.room, new.local_date, iso(new.starts_at),
    iso(new.ends_at), new.coach_id, new.plan_id, new.status, new.created_by, new.series_id,
    swap, summary, new.revision
  )::session_record);
  if new.gym_closed or new.cancel_reason <> '' then
    new.record := new.record::jsonb
      || jsonb_build_object('gymClosed', new.gym_closed, 'cancelReason', new.cancel_reason);
  end if;
  return new;
end $$;
