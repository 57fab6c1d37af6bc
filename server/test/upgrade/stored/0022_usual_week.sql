insert into busy_parts (user_id, weekday, part, starts, ends)
select id, 1, 'lunch', '11:00', '13:00' from users where role = 'admin';

update users set phone = '070-174 06 10', shares_phone = true where role = 'admin';
