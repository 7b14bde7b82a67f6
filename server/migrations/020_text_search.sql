ALTER TABLE items ADD COLUMN text_terms tsvector NOT NULL DEFAULT '';

-- The distinct words of all indexed text, against which a query's words are resolved. The "C" collation makes a
-- prefix an index range in any locale.
CREATE TABLE search_terms (
  term text COLLATE "C" NOT NULL,
  consonant_key text COLLATE "C" NOT NULL,
  -- With consonant_key in the primary key, rows are only ever inserted, so writers of a common word never lock it.
  PRIMARY KEY (term, consonant_key)
);

CREATE INDEX search_terms_consonant_key_index ON search_terms (consonant_key) INCLUDE (term);
