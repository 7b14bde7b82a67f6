-- The planner estimates a word that the statistics lack from the rarest prefix that they list. With the default target
-- that estimate is too high for reviews, and a search for such a word reads the whole table in created_at order.
ALTER TABLE ratings ALTER COLUMN text_prefixes SET STATISTICS 1000;
ANALYZE ratings (text_prefixes);
