drop function is_member;
drop trigger start_reading on users;

alter table users
  add column admin_gym_ids uuid[] not null default '{}',
  add check (admin_gym_ids <@ gym_ids);

update users set admin_gym_ids = gym_ids where role = 'admin';

-- An admin could leave every gym and keep the role. If nobody else runs the chain, they still must.
update users u set gym_ids = chain.gym_ids, admin_gym_ids = chain.gym_ids
from (select chain_id, array_agg(id) as gym_ids from gyms group by chain_id) chain
where chain.chain_id = u.chain_id and u.role = 'admin' and u.active and not exists (
  select from users where chain_id = u.chain_id and active and admin_gym_ids <> '{}');

alter table users drop column role;
alter table users add column role text not null
  generated always as (case when admin_gym_ids = '{}' then 'coach' else 'admin' end) stored;

-- The bodies are quoted: PostgreSQL 19 adds no column with a default to a table whose rows a
-- `return` body takes. They are inlined all the same.
create function runs_gym(u users, gym_id uuid) returns boolean language sql immutable as $$
  select u.active and gym_id = any (u.admin_gym_ids)
$$;

create function is_member(u users, c channels) returns boolean language sql immutable as $$
  select u.active and u.chain_id = c.chain_id and (
    c.id = any (u.gym_ids) or c.id = any (u.concept_ids)
    or (u.admin_gym_ids <> '{}' and c.concept_id is not null))
$$;

create trigger start_reading
after insert or update of gym_ids, admin_gym_ids, concept_ids, active on users
for each row execute function start_reading_here();

alter table concepts add column retired boolean not null default false;
