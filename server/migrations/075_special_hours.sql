ALTER TABLE stores
  ADD COLUMN special_hours jsonb NOT NULL DEFAULT '[]',
  -- The local days since 1970-01-01 on which special_open_boxes replaces open_minutes.
  ADD COLUMN special_days int4multirange NOT NULL DEFAULT '{}',
  -- The store is open at each point (day, minute of that day) of these boxes, so a range of any length takes only a few.
  ADD COLUMN special_open_boxes box[] NOT NULL DEFAULT '{}';

-- local_minute counts from 1970-01-01 00:00, which is 4320 minutes after the Monday on which open_minutes starts.
CREATE FUNCTION is_open_at(
  open_minutes int4multirange, special_days int4multirange, special_open_boxes box[], local_minute integer
) RETURNS boolean
  IMMUTABLE PARALLEL SAFE
  RETURN CASE
    WHEN special_days @> local_minute / 1440 THEN point(local_minute / 1440, local_minute % 1440) <@ ANY (special_open_boxes)
    ELSE open_minutes @> (local_minute + 4320) % 10080
  END;

DROP INDEX stores_map_index;
CREATE INDEX stores_map_index ON stores USING gist (point(lng, lat), category)
  INCLUDE (id, lat, lng, position, time_zone, open_minutes, special_days, special_open_boxes) WHERE status = 'published';
