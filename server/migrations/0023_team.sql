alter table time_away add column by_admin boolean not null default false;

-- Whose time away a notification is about, and which days.
alter table notifications add column away jsonb;

create index on series (coach_id);
