-- True while nobody who could take the session is left to ask. Its admins have then been alerted.
alter table sessions add column nobody_left boolean not null default false;

-- The plan that a session had when it was taken, which Undo puts back.
alter table session_history add column plan_id uuid;

alter table swaps add column reason text
  check (reason in ('assigned', 'unassigned', 'cancelled', 'admin_withdrew'));

alter table notifications
  add column session_ids uuid[] not null default '{}',
  -- For each of session_ids: its id, the kind of news, and where it has changed, what it was.
  add column items jsonb not null default '[]',
  -- How many items there are of each kind.
  add column parts jsonb not null default '[]';
create index on notifications ((session_ids[1]), user_id);

update notifications set session_ids = array[(session ->> 'id')::uuid],
  items = jsonb_build_array(jsonb_build_object('id', session -> 'id', 'kind', kind)),
  parts = jsonb_build_array(jsonb_build_object('kind', kind, 'count', count))
where session is not null;

-- The history says what ended each swap that is stored as withdrawn.
update swaps w set reason = ending.action,
  status = case ending.action when 'assigned' then 'taken' else w.status end,
  taken_by = case ending.action when 'assigned' then ending.coach_id end
from (
  select distinct on (w.id) w.id, h.action, h.coach_id
  from swaps w join session_history h on h.session_id = w.session_id and h.at > w.created_at
  where w.status = 'withdrawn' and h.action in ('withdrew', 'assigned', 'unassigned', 'cancelled')
  order by w.id, h.id
) ending
where ending.id = w.id and ending.action <> 'withdrew';

-- An open swap tags only those who were asked and are still active.
update sessions s set asked_ids = array(
  select id from users where id = any(s.asked_ids) and active order by id)
where s.swap_id is not null;
update swaps w set tagged_user_ids = s.asked_ids from sessions s where s.swap_id = w.id;

update messages m set swap = m.swap || jsonb_build_object(
  'status', w.status, 'takenBy', w.taken_by, 'reason', w.reason, 'taggedUserIds', w.tagged_user_ids)
from swaps w where w.id = m.swap_id;
