-- Bo's Tuesdays at 18:00, across a change of the clocks. The first week differs in every way.
insert into sessions (
  id, gym_id, concept_id, room, local_date, starts_at, ends_at, coach_id, series_id, created_by
) values
  (:week1, :gym, :spinning, 'Taket', '2090-03-15', '2090-03-15 06:00Z', '2090-03-15 07:00Z', null, :series, :anna),
  (:week2, :gym, :spinning, 'Sal 2', '2090-03-21', '2090-03-21 17:00Z', '2090-03-21 18:00Z', :bo, :series, :anna),
  (:week3, :gym, :spinning, 'Sal 2', '2090-03-28', '2090-03-28 16:00Z', '2090-03-28 17:00Z', :bo, :series, :anna);
