set constraints all immediate;

create table closed_days (
  gym_id uuid not null references gyms on delete cascade,
  day date not null,
  reason text not null,
  primary key (gym_id, day)
);

alter table sessions
  add column cancel_reason text not null default '',
  -- Cancelled only because its day is closed, so it comes back if it moves or the day reopens.
  add column gym_closed boolean not null default false,
  add check (cancelled or (cancel_reason = '' and not gym_closed));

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
