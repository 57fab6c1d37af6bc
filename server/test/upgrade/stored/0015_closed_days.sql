insert into closed_days (gym_id, day, reason) values (:gym, '2090-12-24', 'Julafton');
