insert into setup_codes (code_hash, expires_at) values ('code', now());
insert into sign_in_tries (email_hash, failures) values ('email', 2);
insert into sign_in_challenges (token_hash, user_id, expires_at) values ('challenge', :anna, now());
insert into password_resets (user_id, code_hash, expires_at) values (:bo, 'code', now());
insert into two_step_setups (sign_in_id, secret, expires_at) values (:signIn, 'secret', now());
insert into recovery_codes (user_id, code_hash) values (:anna, 'code');
update users set totp_secret = 'JBSWY3DPEHPK3PXP', totp_step = 1 where id = :anna;
