-- A row without an area is shown everywhere.
ALTER TABLE banners
  ADD COLUMN advertiser text,
  ADD COLUMN area_lat double precision,
  ADD COLUMN area_lng double precision,
  ADD COLUMN area_radius_km integer,
  ADD CONSTRAINT banners_area_complete CHECK (num_nulls(area_lat, area_lng, area_radius_km) IN (0, 3));

ALTER TABLE news_posts
  ADD COLUMN advertiser text,
  ADD COLUMN area_lat double precision,
  ADD COLUMN area_lng double precision,
  ADD COLUMN area_radius_km integer,
  ADD CONSTRAINT news_posts_area_complete CHECK (num_nulls(area_lat, area_lng, area_radius_km) IN (0, 3));

CREATE TABLE banner_daily_counts (
  banner_id uuid NOT NULL REFERENCES banners ON DELETE CASCADE,
  -- In UTC, because a banner can be shown in several time zones.
  date date NOT NULL,
  views integer NOT NULL,
  taps integer NOT NULL,
  PRIMARY KEY (banner_id, date)
);
