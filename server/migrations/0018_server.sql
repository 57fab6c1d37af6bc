set constraints all immediate;

-- Where the chain's admins reach the app. Links use it when PUBLIC_URL is not set.
alter table chains add column app_url text;

-- Stored, so that the size of all a coach's plans is summed without reading them.
alter table plan_contents
  add column bytes integer not null generated always as (octet_length(blocks::text)) stored;
