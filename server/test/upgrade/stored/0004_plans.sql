insert into plan_contents (id, owner_id, title, format, blocks, block_minutes, total_minutes)
values (:content, :anna, 'Backar', '', '[{"title": "Uppför", "minutes": 45, "notesHtml": ""}]', '{45}', 45);
insert into plans (
  id, chain_id, owner_id, concept_id, content_id, shared, from_conflict, search_title, updated_at,
  sent_updated_at
) values (:plan, :chain, :anna, :spinning, :content, true, false, 'backar', now(), now());
insert into plan_edits (plan_id, edit_hash) values (:plan, 'edit');
insert into deleted_plans (id, owner_id) values (:deletedPlan, :anna);
