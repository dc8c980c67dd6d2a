-- +goose Up

-- Each statement has one plan for all accounts. A plan for the average account, which has about one
-- row here, reads all rows of a large account to find one. From the next ANALYZE, PostgreSQL plans
-- for 200 rows per value instead.
ALTER TABLE contacts ALTER owner_id SET (n_distinct = -0.005), ALTER contact_id SET (n_distinct = -0.005);
ALTER TABLE bookmarks ALTER owner_id SET (n_distinct = -0.005);
ALTER TABLE applications ALTER opportunity_id SET (n_distinct = -0.005), ALTER applicant_id SET (n_distinct = -0.005);

-- +goose Down
ALTER TABLE contacts ALTER owner_id RESET (n_distinct), ALTER contact_id RESET (n_distinct);
ALTER TABLE bookmarks ALTER owner_id RESET (n_distinct);
ALTER TABLE applications ALTER opportunity_id RESET (n_distinct), ALTER applicant_id RESET (n_distinct);
