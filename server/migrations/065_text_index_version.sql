-- One row: the analyzer with which the stored terms have been, or are being, rewritten.
CREATE TABLE text_index_version (
  analyzer_hash text PRIMARY KEY
);
