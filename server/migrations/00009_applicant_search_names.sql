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
DROP INDEX applications_opportunity_id_status_sequence_number_idx;
UPDATE applications SET applicant_search_name = users.search_name FROM users WHERE users.id = applicant_id;
CREATE TRIGGER copy_applicant_search_name BEFORE INSERT ON applications
    FOR EACH ROW EXECUTE FUNCTION copy_applicant_search_name();
CREATE INDEX applications_name_idx ON applications (opportunity_id, applicant_search_name, sequence_number);
-- Counts of visible applicants read only this index.
CREATE INDEX applications_status_idx ON applications (opportunity_id, status, sequence_number) INCLUDE (applicant_id);

-- +goose Down
DROP FUNCTION copy_applicant_search_name, update_applicant_search_names CASCADE;
ALTER TABLE applications DROP COLUMN applicant_search_name;
DROP INDEX applications_status_idx;
CREATE INDEX ON applications (opportunity_id, status, sequence_number);
