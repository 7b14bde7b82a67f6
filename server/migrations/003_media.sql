CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The row outlives its uploader until a job has deleted the files.
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX media_uploader_index ON media (uploader_id);
