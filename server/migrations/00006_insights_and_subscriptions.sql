-- +goose Up

CREATE TABLE profile_views (
    profile_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    viewer_id  uuid REFERENCES users ON DELETE SET NULL,
    -- The date of viewed_at in the profile owner's time zone.
    view_date  date NOT NULL,
    viewed_at  timestamptz NOT NULL,
    UNIQUE (viewer_id, profile_id, view_date)
);
CREATE INDEX ON profile_views (profile_id, viewed_at);

CREATE TABLE link_taps (
    link_id    uuid NOT NULL REFERENCES links ON DELETE CASCADE,
    -- A copy of links.owner_id for count_link_taps. Purging the owner cascades through link_id.
    owner_id   uuid NOT NULL,
    viewer_id  uuid REFERENCES users ON DELETE SET NULL,
    -- links.tap_count after this tap. The taps of a period are the difference from its first row.
    tap_number bigint NOT NULL,
    -- The date of tapped_at in the link owner's time zone.
    tap_date   date NOT NULL,
    tapped_at  timestamptz NOT NULL
);
CREATE INDEX ON link_taps (link_id, tap_date, tap_number);
CREATE INDEX ON link_taps (viewer_id);

-- Insights reads one row a day instead of counting events. Only inserted events change a count,
-- so deleting a link or a viewer lowers no past total.
CREATE TABLE daily_counts (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date       date NOT NULL,
    view_count bigint NOT NULL DEFAULT 0,
    tap_count  bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (owner_id, date)
) WITH (fillfactor = 90);
CREATE INDEX ON daily_counts (date);

-- Both functions write in key order, so that concurrent batches cannot deadlock.
-- +goose StatementBegin
CREATE FUNCTION count_profile_views() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO daily_counts (owner_id, date, view_count)
    SELECT profile_id, view_date, count(*) FROM inserted_views GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (owner_id, date) DO UPDATE SET view_count = daily_counts.view_count + excluded.view_count;
    RETURN NULL;
END
$$;

CREATE FUNCTION count_link_taps() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO daily_counts (owner_id, date, tap_count)
    SELECT owner_id, tap_date, count(*) FROM inserted_taps GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (owner_id, date) DO UPDATE SET tap_count = daily_counts.tap_count + excluded.tap_count;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER count_profile_views AFTER INSERT ON profile_views
    REFERENCING NEW TABLE AS inserted_views FOR EACH STATEMENT EXECUTE FUNCTION count_profile_views();
CREATE TRIGGER count_link_taps AFTER INSERT ON link_taps
    REFERENCING NEW TABLE AS inserted_taps FOR EACH STATEMENT EXECUTE FUNCTION count_link_taps();

-- The primary key binds one store transaction to one user at a time.
CREATE TABLE store_transactions (
    id         text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON store_transactions (user_id);

-- +goose Down
DROP TABLE store_transactions, daily_counts, link_taps, profile_views;
DROP FUNCTION count_link_taps, count_profile_views;
