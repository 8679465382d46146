-- Shorts and who has watched them.

-- +goose Up
CREATE TABLE shorts (
    id            uuid PRIMARY KEY,
    author_id     uuid NOT NULL REFERENCES users,
    video_id      uuid NOT NULL UNIQUE REFERENCES videos,
    title         text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    category      category NOT NULL,
    status        text NOT NULL CHECK (status IN ('in_review', 'approved', 'rejected')),
    review_reason text,
    view_count    integer NOT NULL DEFAULT 0 CHECK (view_count >= 0),
    created_at    timestamptz NOT NULL,
    published_at  timestamptz,
    CHECK ((status = 'rejected') = (review_reason IS NOT NULL)),
    CHECK (status <> 'approved' OR published_at IS NOT NULL)
);
CREATE INDEX shorts_author_idx ON shorts (author_id, created_at, id);
CREATE INDEX shorts_feed_idx ON shorts (published_at, id) WHERE status = 'approved';
CREATE INDEX shorts_queue_idx ON shorts (created_at, id) WHERE status = 'in_review';

CREATE TABLE short_views (
    short_id uuid NOT NULL REFERENCES shorts ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users,
    PRIMARY KEY (short_id, user_id)
);
CREATE INDEX short_views_user_id_idx ON short_views (user_id);
