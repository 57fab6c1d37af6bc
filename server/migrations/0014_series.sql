set constraints all immediate;

-- A series' regular values, which hold from `first_day` until its next row. The times are the
-- gym's, and an end that is not after the start is on the next day.
create table series (
  id uuid not null,
  first_day date not null,
  gym_id uuid not null references gyms on delete cascade,
  concept_id uuid not null references concepts on delete cascade,
  room text not null,
  start_time text not null,
  end_time text not null,
  coach_id uuid,
  primary key (id, first_day)
);

-- The day that its series gives a week which has been moved to another.
alter table sessions add column regular_date date;

-- Unlike mode(), it counts nulls, and a tie goes to the first.
create function most_common(list anyarray) returns anyelement language sql as $$
  select value from unnest(list) with ordinality as item (value, place)
  group by value order by count(*) desc, min(place) limit 1
$$;

insert into series
select series_id, first_day, gym_id, concept_id, room, left(hours, 5), right(hours, 5), coach_id
from (
  select s.series_id, min(s.local_date) as first_day,
    most_common(array_agg(s.gym_id order by s.starts_at)) as gym_id,
    most_common(array_agg(s.concept_id order by s.starts_at)) as concept_id,
    most_common(array_agg(s.room order by s.starts_at)) as room,
    most_common(array_agg(s.coach_id order by s.starts_at)) as coach_id,
    most_common(array_agg(
      to_char(s.starts_at at time zone g.timezone, 'HH24:MI')
        || to_char(s.ends_at at time zone g.timezone, 'HH24:MI')
      order by s.starts_at)) as hours
  from sessions s join gyms g on g.id = s.gym_id
  where s.series_id is not null group by s.series_id
) common;

update sessions s
set regular_date = s.local_date + (common.weekday - extract(isodow from s.local_date)::int + 10) % 7 - 3
from (
  select series_id,
    most_common(array_agg(extract(isodow from local_date)::int order by starts_at)) as weekday
  from sessions where series_id is not null group by series_id
) common
where s.series_id = common.series_id and extract(isodow from s.local_date) <> common.weekday;

drop function most_common;
