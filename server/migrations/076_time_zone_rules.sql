-- These used PostgreSQL's time zone rules. The server now counts claims and redemptions.
DROP TRIGGER claims_count_claim ON claims;
DROP TRIGGER claims_count_redemption ON claims;
DROP FUNCTION count_claim, count_redemption;

-- One row: the geo-tz version with which stores.time_zone has been, or is being, checked.
CREATE TABLE time_zone_border_version (
  version text PRIMARY KEY
);
