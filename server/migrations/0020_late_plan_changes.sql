-- A change can wait on a device with no signal. These say when the coach made theirs, by the
-- server's clock, so that one which arrives late takes its right place. Null is "long ago".
alter table plan_contents add column edited_at timestamptz(3);
alter table sessions add column plan_chosen_at timestamptz(3);

-- Whether the device that knows this version by sent_updated_at believes that it is shared.
alter table plans add column sent_shared boolean not null default false;
