-- The server's code defines the kinds, so that a new one needs no migration.
ALTER TABLE notifications ALTER COLUMN kind TYPE text;
DROP TYPE notification_kind;
