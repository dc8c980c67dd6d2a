-- +goose Up

-- Lets the feed read the newest public links of all users with an index-only scan.
CREATE INDEX ON links (published_at, id) INCLUDE (owner_id) WHERE is_public;

-- +goose Down
DROP INDEX links_published_at_id_owner_id_idx;
