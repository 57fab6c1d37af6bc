insert into withdrawn_hours (
  coach_id, local_date, gym_id, session_id, concept_id, starts_at, reason, corrected_at)
values (:first, '2025-02-24', :gym, :own, :spinning, '2025-02-24 17:00Z', 'moved', '2025-04-01Z');
