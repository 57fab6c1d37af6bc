-- A series with one week that was passed on twice, and whose last two went to a new regular coach.
-- Then a swap that expired, and a session that was corrected. All three coaches are deleted.
insert into sessions (
  id, gym_id, concept_id, room, local_date, starts_at, ends_at, coach_id, series_id, created_by,
  created_at
)
select id, :gym, :spinning, 'Sal 3', day, day + time '17:00', day + time '18:00', coach_id,
  series_id, :anna, '2025-01-01Z'
from (values
  (:own, date '2025-03-03', :first, :mondays),
  (:passedOn, '2025-03-10', :third, :mondays),
  (:handedOver1, '2025-03-17', :second, :mondays),
  (:handedOver2, '2025-03-24', :second, :mondays),
  (:expired, '2025-03-25', null, null),
  (:corrected, '2025-03-26', :third, null)
) as past (id, day, coach_id, series_id);

insert into session_history (session_id, action, actor_id, coach_id, at) values
  (:own, 'assigned', :anna, :first, '2025-01-01 00:00:00.0001Z'),
  (:passedOn, 'assigned', :anna, :first, '2025-01-01 00:00:00.0002Z'),
  (:handedOver1, 'assigned', :anna, :first, '2025-01-01 00:00:00.0003Z'),
  (:handedOver2, 'assigned', :anna, :first, '2025-01-01 00:00:00.0004Z'),
  (:expired, 'assigned', :anna, :first, '2025-01-02Z'),
  (:corrected, 'assigned', :anna, :second, '2025-01-03Z'),
  (:handedOver1, 'assigned', :anna, :second, '2025-02-01 00:00:00.0001Z'),
  (:handedOver2, 'assigned', :anna, :second, '2025-02-01 00:00:00.04Z'),
  (:passedOn, 'took', :second, :first, '2025-02-02Z'),
  (:passedOn, 'took', :third, :second, '2025-02-03Z'),
  (:expired, 'took', :second, :first, '2025-02-04Z'),
  (:expired, 'expired', null, :second, '2025-03-26Z'),
  (:corrected, 'assigned', :anna, :third, '2025-04-02Z');
