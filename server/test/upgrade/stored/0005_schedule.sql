insert into sessions (
  id, gym_id, concept_id, room, local_date, starts_at, ends_at, coach_id, plan_id, plan_content_id,
  created_by
) values (
  :session, :gym, :spinning, 'Sal 1', '2090-01-10', '2090-01-10 17:00Z', '2090-01-10 18:00Z', :anna,
  :plan, :content, :anna
);
insert into swaps (id, session_id, requester_id, tagged_user_ids, message_id, note, include_plan)
values (:swap, :session, :anna, array[:bo], :card, '', true);
update sessions set swap_id = :swap;
insert into session_history (session_id, action, actor_id) values (:session, 'asked', :anna);
insert into time_away (user_id, first_day, last_day) values (:anna, '2090-01-09', '2090-01-15');
