insert into notifications (user_id, kind, actor_id, session, count)
values (:anna, 'assigned', :anna, jsonb_build_object(
  'id', :session, 'gymId', :gym, 'conceptId', :spinning, 'start', '2090-01-10T17:00:00.000Z'), 1);
insert into notification_prefs (user_id, chat, swaps, assigned) values (:anna, false, true, true);
insert into device_tokens (token, sign_in_id, platform) values ('phone', :signIn, 'ios');
