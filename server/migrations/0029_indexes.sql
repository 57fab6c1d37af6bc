-- Whether a coach is busy, and how many sessions they have, is read from the index alone.
drop index sessions_coach_id_starts_at_idx;
create index on sessions (coach_id, starts_at, ends_at) include (gym_id, cancelled)
  where coach_id is not null;

-- For whether a concept may be deleted, and for counting a gym's sessions. Its entries repeat, so it
-- is very small.
create index on sessions (concept_id, gym_id);

-- The gaps that a coach who becomes qualified is asked about.
create index asking_gaps on sessions (gym_id, starts_at)
  where status in ('unstaffed', 'swap_requested')
    and (swap_id is not null or asked_ids <> '{}' or nobody_left);
