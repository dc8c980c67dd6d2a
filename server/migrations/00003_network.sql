-- +goose Up

CREATE TABLE contacts (
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    contact_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    source     text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, contact_id),
    CHECK (owner_id <> contact_id)
);
CREATE INDEX ON contacts (owner_id, created_at, contact_id);
CREATE INDEX ON contacts (contact_id, created_at, owner_id);

CREATE TABLE bookmarks (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Null after the link is deleted; the row stays as a placeholder.
    link_id    uuid REFERENCES links ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (link_id, owner_id)
);
CREATE INDEX ON bookmarks (owner_id, created_at, id);

-- +goose Down
DROP TABLE bookmarks, contacts;
