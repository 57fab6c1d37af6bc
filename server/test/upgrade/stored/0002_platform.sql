insert into sign_ins (id, user_id, token_hash)
values (:signIn, :anna, '0DfFQj6Kv6IfE2YaXsE5XyJNXfTiQBOYB-1G92jVFkw');
insert into socket_tickets (token_hash, sign_in_id, expires_at) values ('ticket', :signIn, now());
insert into idempotency_keys (user_id, call, key, request_hash, answer)
values (:anna, 'POST /sessions', 'key', 'request', '[]');
insert into rate_limits (key, points, expire) values ('address', 1, 0);
