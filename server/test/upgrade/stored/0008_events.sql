insert into events (gym_id, title, starts_at, ends_at, place, description)
values (:gym, 'Kickoff', '2090-01-12 17:00Z', '2090-01-12 19:00Z', 'Entrén', '');
