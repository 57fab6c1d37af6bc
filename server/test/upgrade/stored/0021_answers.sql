insert into gap_answers (session_id, user_id, answer) values (:session, :bo, 'seen');
