-- The parts of each weekday in which a coach is not asked to step in, by the gym's own clock.
create table busy_parts (
  user_id uuid not null references users on delete cascade,
  weekday smallint not null check (weekday between 1 and 7),
  part text not null,
  starts time not null,
  ends time not null,
  primary key (user_id, weekday, part)
);

alter table users add column phone text, add column shares_phone boolean;
