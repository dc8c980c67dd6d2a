-- +goose Up

CREATE TABLE proposals (
    id           uuid PRIMARY KEY,
    sender_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title        text NOT NULL,
    body         text NOT NULL,
    status       text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'withdrawn')),
    created_at   timestamptz NOT NULL
);
CREATE INDEX ON proposals (sender_id, created_at, id);
CREATE INDEX ON proposals (recipient_id, created_at, id);

CREATE TABLE opportunities (
    id          uuid PRIMARY KEY,
    poster_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind        text NOT NULL CHECK (kind IN ('crew', 'hiring')),
    title       text NOT NULL,
    description text NOT NULL,
    -- title and description, folded for search.
    search_text text NOT NULL,
    category    text NOT NULL,
    status      text NOT NULL CHECK (status IN ('open', 'closed')),
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON opportunities (poster_id, created_at, id);
CREATE INDEX ON opportunities (created_at, id) WHERE status = 'open';

CREATE TABLE applications (
    id              uuid PRIMARY KEY,
    -- Assigned while the poster's row is locked, so it follows commit order per opportunity.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    -- Null after the poster is purged; the row stays as the applicant's placeholder.
    opportunity_id  uuid REFERENCES opportunities ON DELETE SET NULL,
    applicant_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    message         text NOT NULL,
    -- message, folded for search.
    search_text     text NOT NULL,
    status          text NOT NULL
                    CHECK (status IN ('submitted', 'shortlisted', 'declined', 'withdrawn')),
    review_note     text NOT NULL DEFAULT '',
    viewed_at       timestamptz,
    created_at      timestamptz NOT NULL,
    UNIQUE (opportunity_id, applicant_id)
);
CREATE INDEX ON applications (opportunity_id, sequence_number);
CREATE INDEX ON applications (opportunity_id, status, sequence_number);
CREATE INDEX ON applications (applicant_id, created_at, id);

-- +goose Down
DROP TABLE applications, opportunities, proposals;
