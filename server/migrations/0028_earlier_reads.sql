-- Opens the query in the setting `inhopp.read` as the cursor `earlier_read`. A stable function sees
-- the data as its caller does, and may not write. See platform/database/embedded/longWrite.ts.
create function open_earlier_read(turn integer) returns void language plpgsql stable as $$
declare
  result refcursor := 'earlier_read';
begin
  open result no scroll for execute current_setting('inhopp.read');
exception when others then
  -- An error would end the calling cursor. The fetch that follows fails instead.
  null;
end $$;

-- For taking back the news of someone's time away.
create index on notifications (user_id) where away is not null;
