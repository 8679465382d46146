-- What a learner owns, has watched and has rated.

-- +goose Up
CREATE TABLE entitlements (
    user_id     uuid NOT NULL REFERENCES users,
    course_id   uuid NOT NULL REFERENCES courses,
    purchase_id uuid NOT NULL UNIQUE REFERENCES purchases,
    granted_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, course_id)
);
CREATE INDEX entitlements_library_idx ON entitlements (user_id, granted_at, course_id);
CREATE INDEX entitlements_course_id_idx ON entitlements (course_id);

CREATE TABLE lesson_progress (
    user_id      uuid NOT NULL REFERENCES users,
    lesson_id    uuid NOT NULL REFERENCES lessons,
    position_sec integer NOT NULL CHECK (position_sec >= 0),
    completed    boolean NOT NULL,
    watched_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, lesson_id)
);
CREATE INDEX lesson_progress_lesson_id_idx ON lesson_progress (lesson_id);

CREATE TABLE ratings (
    user_id   uuid NOT NULL,
    course_id uuid NOT NULL,
    stars     integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    PRIMARY KEY (user_id, course_id),
    FOREIGN KEY (user_id, course_id) REFERENCES entitlements
);
