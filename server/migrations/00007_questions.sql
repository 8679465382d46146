-- Question threads and their messages.

-- +goose Up
CREATE TABLE threads (
    id                       uuid PRIMARY KEY,
    course_id                uuid NOT NULL REFERENCES courses,
    learner_id               uuid NOT NULL REFERENCES users,
    instructor_id            uuid NOT NULL REFERENCES users,
    lesson_id                uuid REFERENCES lessons,
    position_sec             integer CHECK (position_sec >= 0),
    status                   text NOT NULL CHECK (status IN ('waiting', 'answered', 'closed')),
    excerpt                  text NOT NULL,
    last_sequence            integer NOT NULL,
    learner_read_sequence    integer NOT NULL,
    instructor_read_sequence integer NOT NULL,
    asked_at                 timestamptz NOT NULL,
    due_at                   timestamptz NOT NULL,
    reminded_at              timestamptz,
    flagged_at               timestamptz,
    answered_at              timestamptz,
    closed_at                timestamptz,
    last_message_at          timestamptz NOT NULL,
    -- The inbox's sort key: waiting threads by deadline, then unread follow-ups and the rest, newest first.
    inbox_group              integer NOT NULL GENERATED ALWAYS AS (CASE
        WHEN status = 'waiting' THEN 0
        WHEN status = 'answered' AND instructor_read_sequence < last_sequence THEN 1
        ELSE 2 END) STORED,
    inbox_order              bigint NOT NULL GENERATED ALWAYS AS (1000000 * extract(epoch FROM CASE
        WHEN status = 'waiting' THEN due_at - timestamptz 'epoch'
        ELSE timestamptz 'epoch' - last_message_at END)) STORED,
    CHECK (status <> 'waiting' OR answered_at IS NULL),
    CHECK (status <> 'answered' OR answered_at IS NOT NULL),
    CHECK ((status = 'closed') = (closed_at IS NOT NULL)),
    FOREIGN KEY (learner_id, course_id) REFERENCES entitlements
);
CREATE INDEX threads_learner_idx ON threads (learner_id, last_message_at, id);
CREATE INDEX threads_unread_idx ON threads (learner_id) WHERE learner_read_sequence < last_sequence;
CREATE INDEX threads_inbox_idx ON threads (instructor_id, inbox_group, inbox_order, id);
CREATE INDEX threads_answers_idx ON threads (instructor_id, answered_at) INCLUDE (asked_at);
CREATE INDEX threads_waiting_idx ON threads (due_at, id) WHERE status = 'waiting';
CREATE INDEX threads_course_id_idx ON threads (course_id);
CREATE INDEX threads_lesson_id_idx ON threads (lesson_id) WHERE lesson_id IS NOT NULL;

CREATE TABLE messages (
    id        uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    sequence  integer NOT NULL CHECK (sequence > 0),
    sender_id uuid NOT NULL REFERENCES users,
    text      text NOT NULL CHECK (char_length(text) <= 2000),
    photo_id  uuid REFERENCES photos,
    sent_at   timestamptz NOT NULL,
    UNIQUE (thread_id, sequence),
    CHECK (text <> '' OR photo_id IS NOT NULL)
);
CREATE INDEX messages_sender_id_idx ON messages (sender_id);
CREATE INDEX messages_photo_id_idx ON messages (photo_id) WHERE photo_id IS NOT NULL;

-- Kept current on each first answer, so that a course page aggregates nothing.
CREATE TABLE instructor_answer_times (
    instructor_id  uuid PRIMARY KEY REFERENCES users,
    answered_count integer NOT NULL CHECK (answered_count > 0),
    median_sec     integer NOT NULL CHECK (median_sec >= 0)
);

-- The days whose email of overdue threads has been handled.
CREATE TABLE overdue_reports (
    report_date date PRIMARY KEY
);

-- Reviewers are the recipients of an overdue thread's event.
CREATE INDEX users_reviewer_idx ON users (id) WHERE role = 'reviewer';
