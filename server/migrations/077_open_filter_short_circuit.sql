-- Inlining evaluates local_minute at each use, so isempty saves one evaluation for a store without special hours.
CREATE OR REPLACE FUNCTION is_open_at(
  open_minutes int4multirange, special_days int4multirange, special_open_boxes box[], local_minute integer
) RETURNS boolean
  IMMUTABLE PARALLEL SAFE
  RETURN CASE
    WHEN isempty(special_days) OR NOT special_days @> local_minute / 1440 THEN open_minutes @> (local_minute + 4320) % 10080
    ELSE point(local_minute / 1440, local_minute % 1440) <@ ANY (special_open_boxes)
  END;
