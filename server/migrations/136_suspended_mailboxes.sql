-- The hash of the address without its aliases. It is null for an unverified address, which may be someone else's.
ALTER TABLE suspended_emails ADD COLUMN mailbox_hash text;

CREATE INDEX suspended_emails_mailbox_index ON suspended_emails (mailbox_hash);
