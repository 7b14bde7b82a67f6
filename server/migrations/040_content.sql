CREATE TABLE landmarks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  guide text NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  position cube NOT NULL GENERATED ALWAYS AS (compute_position(lat, lng)) STORED,
  -- An ISO 3166-1 alpha-2 code.
  country text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX landmarks_position_index ON landmarks USING gist (position);

CREATE TYPE news_kind AS ENUM ('article', 'video');

CREATE TABLE news_posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind news_kind NOT NULL,
  title text NOT NULL,
  body text,
  -- A YouTube video id.
  video_id text CHECK (video_id ~ '^[A-Za-z0-9_-]{11}$'),
  image_id uuid REFERENCES media,
  published_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((kind = 'video') = (video_id IS NOT NULL))
);

CREATE INDEX news_posts_publication_index ON news_posts (published_at, id);
CREATE INDEX news_posts_kind_index ON news_posts (kind, published_at, id);

CREATE TYPE banner_placement AS ENUM ('home', 'search', 'map');

CREATE TABLE banners (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  image_id uuid NOT NULL REFERENCES media,
  target_url text NOT NULL CHECK (target_url LIKE 'https://%'),
  title text,
  subtitle text,
  placement banner_placement NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (starts_at <= ends_at)
);

CREATE INDEX banners_placement_index ON banners (placement, ends_at);
