-- The description of a hidden item, by which a copy is recognized. It is erased together with target_title.
ALTER TABLE admin_actions ADD COLUMN target_description text;
