-- +goose Up

-- A copy of users.search_name lets a poster sort and search applicants without reading each user.
-- An application is inserted while the applicant's row is locked, so it cannot miss a rename.
-- +goose StatementBegin
CREATE FUNCTION copy_applicant_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT search_name INTO NEW.applicant_search_name FROM users WHERE id = NEW.applicant_id;
    RETURN NEW;
END
$$;

CREATE FUNCTION update_applicant_search_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE applications SET applicant_search_name = NEW.search_name WHERE applicant_id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER update_applicant_search_names AFTER UPDATE OF search_name ON users
    FOR EACH ROW WHEN (OLD.search_name <> NEW.search_name) EXECUTE FUNCTION update_applicant_search_names();

ALTER TABLE applications ADD COLUMN applicant_search_name text COLLATE "C" NOT NULL DEFAULT '';
UPDATE applications SET applicant_search_name = users.search_name FROM users WHERE users.id = applicant_id;
CREATE TRIGGER copy_applicant_search_name BEFORE INSERT ON applications
    FOR EACH ROW EXECUTE FUNCTION copy_applicant_search_name();
CREATE INDEX applications_name_idx ON applications (opportunity_id, applicant_search_name, sequence_number);

-- With the included columns, the counts of an opportunity's visible applicants read only this index.
ALTER TABLE applications DROP CONSTRAINT applications_opportunity_id_applicant_id_key,
    ADD CONSTRAINT applications_applicant_key UNIQUE (opportunity_id, applicant_id) INCLUDE (status, sequence_number);

-- +goose Down
DROP FUNCTION copy_applicant_search_name, update_applicant_search_names CASCADE;
ALTER TABLE applications DROP COLUMN applicant_search_name,
    DROP CONSTRAINT applications_applicant_key, ADD UNIQUE (opportunity_id, applicant_id);
