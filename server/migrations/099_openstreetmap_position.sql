-- Tells whether a map of clusters needs the credit of OpenStreetMap, without reading the clusters' stores.
CREATE INDEX stores_openstreetmap_position_index ON stores USING gist (position)
  WHERE status = 'published' AND source = 'openstreetmap';
