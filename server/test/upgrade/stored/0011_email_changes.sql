insert into email_changes (sign_in_id, email, code_hash, expires_at)
select id, 'anna.alm@example.com', 'hash', '2090-01-01' from sign_ins;
