CREATE TYPE import_kind AS ENUM ('stores', 'items');
CREATE TYPE import_status AS ENUM ('analyzing', 'ready', 'importing', 'completed', 'failed');
CREATE TYPE import_format AS ENUM ('csv', 'xlsx', 'openstreetmap');
CREATE TYPE import_outcome AS ENUM ('new', 'changed', 'unchanged', 'duplicate', 'review', 'invalid', 'skipped');

CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind import_kind NOT NULL,
  -- The uploader, and after the confirmation the user who confirmed.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The store whose items are imported.
  store_id uuid REFERENCES stores ON DELETE CASCADE,
  status import_status NOT NULL DEFAULT 'analyzing',
  file_name text NOT NULL,
  format import_format NOT NULL,
  encoding text,
  sheet_name text,
  columns jsonb NOT NULL,
  -- The column index of each field.
  mapping jsonb NOT NULL,
  -- The settings of its kind, such as the default category.
  options jsonb NOT NULL,
  -- The progress of the analysis, and after the confirmation that of the writing.
  processed_count integer NOT NULL DEFAULT 0,
  total_count integer NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  confirmed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX imports_created_at_index ON imports (kind, created_at, id);
CREATE INDEX imports_user_index ON imports (user_id);
CREATE INDEX imports_store_index ON imports (store_id);

-- Kept until the confirmation, so that any instance can analyze the file with other settings.
CREATE TABLE import_files (
  import_id uuid PRIMARY KEY REFERENCES imports ON DELETE CASCADE,
  content bytea NOT NULL
);

CREATE TABLE import_rows (
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  -- As a spreadsheet shows it.
  row_number integer NOT NULL,
  outcome import_outcome NOT NULL,
  -- Identifies the row's subject across imports, such as node/123 or a barcode.
  source_key text,
  -- The store or item that the row matches or has created. Not a foreign key: it can be either.
  target_id uuid,
  fields jsonb NOT NULL,
  problems jsonb NOT NULL,
  is_selected boolean NOT NULL,
  is_applied boolean NOT NULL DEFAULT false,
  PRIMARY KEY (import_id, row_number)
);

CREATE INDEX import_rows_outcome_index ON import_rows (import_id, outcome, row_number);
CREATE INDEX import_rows_source_key_index ON import_rows (source_key, import_id);
CREATE INDEX import_rows_pending_index ON import_rows (import_id, row_number) WHERE is_selected AND NOT is_applied;
