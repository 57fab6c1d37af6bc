insert into chains (id, name) values (:chain, 'Puls');
insert into gyms (id, chain_id, name, timezone) values (:gym, :chain, 'Södermalm', 'Europe/Stockholm');
insert into concepts (id, chain_id, name, color, icon) values (:spinning, :chain, 'Spinning', 'blue', 'riding');
insert into channels (id, chain_id, gym_id, concept_id)
values (:gym, :chain, :gym, null), (:spinning, :chain, null, :spinning);

insert into users (id, email, name, role, chain_id, language, gym_ids, concept_ids, password_hash)
select person.*, :chain, 'sv', array[:gym], array[:spinning],
  '$argon2id$v=19$m=19456,t=2,p=1$dMijfCd7K8nqb2hZBKO8OQ$tioIdFSkminyNyzJyh+XBo/rc4b4UEvHGEcWCBgbXjw'
from (
  values (:anna, 'anna@example.com', 'Anna Alm', 'admin'), (:bo, 'bo@example.com', 'Bo Berg', 'coach')
) person;
