-- +goose Up

-- A copy of users.search_name lets an owner filter contacts without reading each user. Any number of
-- owners can have added one user, so a rename only adds a row here, and a job updates the copies.
CREATE TABLE pending_renames (
    id      bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);

-- +goose StatementBegin
CREATE FUNCTION queue_rename() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pending_renames (user_id) VALUES (NEW.id);
    RETURN NULL;
END
$$;

-- A contact is inserted while both users' rows are locked, so it cannot miss a rename.
CREATE FUNCTION copy_contact_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT search_name INTO NEW.contact_search_name FROM users WHERE id = NEW.contact_id;
    RETURN NEW;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER queue_rename AFTER UPDATE OF search_name ON users FOR EACH ROW
    WHEN (OLD.short_id IS NOT NULL AND OLD.search_name <> NEW.search_name) EXECUTE FUNCTION queue_rename();

ALTER TABLE contacts ADD COLUMN contact_search_name text COLLATE "C" NOT NULL DEFAULT '';
DROP INDEX contacts_owner_id_created_at_contact_id_idx;
UPDATE contacts SET contact_search_name = users.search_name FROM users WHERE users.id = contact_id;
CREATE TRIGGER copy_contact_search_name BEFORE INSERT ON contacts
    FOR EACH ROW EXECUTE FUNCTION copy_contact_search_name();
CREATE INDEX ON contacts (owner_id, created_at, contact_id) INCLUDE (contact_search_name);

-- +goose Down
DROP FUNCTION copy_contact_search_name, queue_rename CASCADE;
DROP TABLE pending_renames;
ALTER TABLE contacts DROP COLUMN contact_search_name;
CREATE INDEX ON contacts (owner_id, created_at, contact_id);
