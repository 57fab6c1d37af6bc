-- A table with deferred checks still pending cannot be altered by the migrations after this one.
set constraints all immediate;

-- The coaches who were asked to take the session.
alter table sessions add column asked_ids uuid[] not null default '{}';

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
  return new;
end $$;

update sessions s set asked_ids = array(
  select unnest(w.tagged_user_ids)
  except select a.user_id from time_away a where s.local_date between a.first_day and a.last_day)
from swaps w where w.id = s.swap_id;

update chains set schedule_version = gen_random_uuid();
