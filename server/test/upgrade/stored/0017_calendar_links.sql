insert into calendar_links (token, user_id) values ('calendar-from-before-the-upgrade', :anna);
