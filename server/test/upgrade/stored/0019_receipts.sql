insert into receipts (id, key_hash, sealed_answer) values ('receipt', 'key', 'sealed');
