-- Whether the words of each product stand in one item of the store, or in the store's own text.
-- products is an array of { itemWords: tsquery or null, otherWords: tsquery[] }. A word of otherWords need not be in
-- that item when the store's own text has it, or when no item has it, as with a word of the address.
CREATE FUNCTION has_products(searched_store_id uuid, products jsonb) RETURNS boolean
  LANGUAGE plpgsql STABLE PARALLEL SAFE COST 1000 AS $$
DECLARE
  product record;
  word tsquery;
  required_words tsquery;
  own_terms tsvector;
BEGIN
  FOR product IN SELECT * FROM jsonb_to_recordset(products) AS ("itemWords" tsquery, "otherWords" tsquery[]) LOOP
    own_terms := coalesce((SELECT array_to_tsvector(terms) FROM store_texts WHERE store_id = searched_store_id), '');
    required_words := product."itemWords";
    FOREACH word IN ARRAY product."otherWords" LOOP
      CONTINUE WHEN own_terms @@ word;
      IF EXISTS (SELECT FROM items WHERE store_id = searched_store_id AND text_terms @@ word) THEN
        required_words := coalesce(required_words && word, word);
      END IF;
    END LOOP;

    CONTINUE WHEN required_words IS NULL OR own_terms @@ required_words;
    IF NOT EXISTS (SELECT FROM items WHERE store_id = searched_store_id AND text_terms @@ required_words) THEN
      RETURN false;
    END IF;
  END LOOP;
  RETURN true;
END
$$;
