insert into web_push_keys (public_key, private_key) values ('public', 'private');
insert into pending_mail select id from notifications;
insert into mail_recipients (user_id) values (:anna);
