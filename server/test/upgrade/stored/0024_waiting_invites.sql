insert into waiting_invites (user_id, mail_failed) values (:anna, true);
