-- The record of who decided what, when and why. It outlives its subject, so subject_id has no foreign key.

-- +goose Up
CREATE TABLE review_decisions (
    id            uuid PRIMARY KEY,
    reviewer_id   uuid NOT NULL REFERENCES users,
    author_id     uuid NOT NULL REFERENCES users,
    subject_kind  text NOT NULL CHECK (subject_kind IN ('application', 'course', 'lesson', 'short')),
    subject_id    uuid NOT NULL,
    submission_id uuid UNIQUE,
    outcome       text NOT NULL CHECK (outcome IN ('approve', 'reject', 'takedown')),
    reason        text NOT NULL CHECK (char_length(reason) <= 2000),
    decided_at    timestamptz NOT NULL
);
CREATE INDEX review_decisions_subject_id_idx ON review_decisions (subject_id);
CREATE INDEX review_decisions_author_id_idx ON review_decisions (author_id);
