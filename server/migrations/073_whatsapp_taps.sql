ALTER TABLE daily_counts ADD COLUMN whatsapp_taps integer NOT NULL DEFAULT 0;
