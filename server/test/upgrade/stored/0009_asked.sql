-- A request that ended when an admin cancelled its session, and a notice of several sessions.
insert into sessions (
  id, gym_id, concept_id, room, local_date, starts_at, ends_at, coach_id, cancelled, created_by
) values (
  :calledOff, :gym, :spinning, 'Sal 1', '2089-01-10', '2089-01-10 17:00Z', '2089-01-10 18:00Z', :bo,
  true, :anna
);
insert into swaps (
  id, session_id, requester_id, tagged_user_ids, status, message_id, note, include_plan, created_at
) values (:endedSwap, :calledOff, :bo, array[:anna], 'withdrawn', :endedCard, '', true, '2027-01-01');
insert into session_history (session_id, action, actor_id)
values (:calledOff, 'asked', :bo), (:calledOff, 'cancelled', :anna);
insert into notifications (id, user_id, kind, actor_id, session, count)
values (:summary, :bo, 'cancelled', :anna, jsonb_build_object(
  'id', :calledOff, 'gymId', :gym, 'conceptId', :spinning, 'start', '2089-01-10T17:00:00.000Z'), 3);

-- A chain whose only admin has left its gym.
insert into chains (id, name) values (:loneChain, 'Nova');
insert into gyms (id, chain_id, name, timezone) values (:loneGym, :loneChain, 'Lund', 'Europe/Stockholm');
insert into channels (id, chain_id, gym_id) values (:loneGym, :loneChain, :loneGym);
insert into users (email, name, role, chain_id, language, password_hash)
select 'cia@example.com', 'Cia Dahl', 'admin', :loneChain, 'sv', password_hash from users where id = :bo;
