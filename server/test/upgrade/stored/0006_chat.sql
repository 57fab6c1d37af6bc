insert into images (id, owner_id, channel_id, width, height, picture, thumbnail)
values (:image, :bo, :spinning, 1, 1, 'picture', 'thumbnail');
insert into messages (id, channel_id, position, seq, sender_id, swap_id, swap)
select w.message_id, s.concept_id, 1, 1, w.requester_id, w.id, jsonb_build_object(
  'id', w.id, 'sessionId', s.id, 'requesterId', w.requester_id, 'taggedUserIds', w.tagged_user_ids,
  'status', w.status, 'takenBy', null, 'messageId', w.message_id, 'note', w.note, 'plan', null,
  'includePlan', w.include_plan, 'createdAt', iso(w.created_at), 'session', jsonb_build_object(
    'gymId', s.gym_id, 'conceptId', s.concept_id, 'room', s.room,
    'start', iso(s.starts_at), 'end', iso(s.ends_at)))
from swaps w join sessions s on s.id = w.session_id;
insert into messages (id, channel_id, position, seq, sender_id, text, image_id)
values (:message, :spinning, 2, 2, :bo, 'Hej', :image);
update channels set last_position = 2, last_seq = 2 where id = :spinning;
insert into channel_reads (user_id, channel_id, position) values (:anna, :spinning, 1);
