CREATE TYPE price_kind AS ENUM ('fixed', 'from', 'on_request');
CREATE TYPE price_unit AS ENUM ('kg', 'hour', 'person');
CREATE TYPE size_unit AS ENUM ('kg', 'l');

ALTER TABLE items
  ADD COLUMN section text CHECK (section <> ''),
  ADD COLUMN is_available boolean NOT NULL DEFAULT true,
  ADD COLUMN barcode text,
  ADD COLUMN sku text,
  ADD COLUMN price_kind price_kind NOT NULL DEFAULT 'fixed',
  ADD COLUMN price_unit price_unit,
  ADD COLUMN price_changed_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The size that the title states with certainty.
  ADD COLUMN size_amount numeric CHECK (size_amount > 0),
  ADD COLUMN size_unit size_unit,
  -- The price of one unit_price_unit. Only a fixed price has one, because a minimum cannot be compared.
  ADD COLUMN unit_price numeric GENERATED ALWAYS AS (
    CASE
      WHEN price_kind <> 'fixed' OR price = 0 THEN NULL
      WHEN price_unit = 'kg' THEN price
      WHEN price_unit IS NULL THEN round(price / size_amount, 6)
    END
  ) STORED,
  ADD COLUMN unit_price_unit size_unit GENERATED ALWAYS AS (
    CASE WHEN price_unit = 'kg' THEN 'kg' ELSE size_unit END
  ) STORED,
  ADD CONSTRAINT items_on_request_price CHECK (price_kind <> 'on_request' OR price = 0);

-- Earlier releases did not record price changes. The creation time never makes a price look newer than it is.
UPDATE items SET price_changed_at = created_at;

CREATE FUNCTION record_price_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.price_changed_at = now();
  RETURN NEW;
END
$$;

CREATE TRIGGER items_record_price_change BEFORE UPDATE OF price, currency, price_kind, price_unit ON items FOR EACH ROW
  WHEN (
    (OLD.price, OLD.currency, OLD.price_kind, OLD.price_unit)
    IS DISTINCT FROM (NEW.price, NEW.currency, NEW.price_kind, NEW.price_unit)
  )
  EXECUTE FUNCTION record_price_change();
