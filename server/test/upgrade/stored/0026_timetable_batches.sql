insert into timetable_batches (
  chain_id, kind, gym_ids, first_day, last_day, added_ids, changed, removed, created_by)
select chain_id, 'import', array[id], '2090-01-10', '2090-01-10', array[:session], '[]', '[]', :anna
from gyms where id = :gym;
