-- Instructor applications, courses and their revisions.

-- +goose Up
CREATE TABLE instructor_applications (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL UNIQUE REFERENCES users,
    submission_id   uuid NOT NULL,
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    reason          text,
    bio             text NOT NULL CHECK (char_length(bio) BETWEEN 1 AND 4000),
    enterprises     text[] NOT NULL CHECK (cardinality(enterprises::category[]) > 0),
    years_farming   integer NOT NULL CHECK (years_farming BETWEEN 0 AND 80),
    district        text NOT NULL,
    momo_number     phone_number NOT NULL,
    momo_network    momo_network NOT NULL,
    first_course_id uuid,
    submitted_at    timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    CHECK ((status = 'rejected') = (reason IS NOT NULL))
);
CREATE INDEX instructor_applications_queue_idx ON instructor_applications (submitted_at, id) WHERE status = 'pending';

CREATE TABLE application_photos (
    application_id uuid NOT NULL REFERENCES instructor_applications ON DELETE CASCADE,
    position       integer NOT NULL CHECK (position BETWEEN 0 AND 2),
    photo_id       uuid NOT NULL REFERENCES photos,
    PRIMARY KEY (application_id, position)
);
CREATE INDEX application_photos_photo_id_idx ON application_photos (photo_id);

CREATE TABLE courses (
    id               uuid PRIMARY KEY,
    instructor_id    uuid NOT NULL REFERENCES users,
    live_revision_id uuid UNIQUE,
    version          integer NOT NULL DEFAULT 1,
    published_at     timestamptz,
    unlisted_at      timestamptz,
    takedown_reason  text,
    rating_count     integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
    rating_sum       integer NOT NULL DEFAULT 0 CHECK (rating_sum BETWEEN rating_count AND 5 * rating_count),
    created_at       timestamptz NOT NULL,
    CHECK ((live_revision_id IS NULL) = (published_at IS NULL))
);
CREATE INDEX courses_instructor_id_idx ON courses (instructor_id, created_at, id);

ALTER TABLE instructor_applications ADD FOREIGN KEY (first_course_id) REFERENCES courses ON DELETE SET NULL;
CREATE INDEX instructor_applications_first_course_id_idx ON instructor_applications (first_course_id);

-- A course has at most one approved revision, the live one, and at most one open revision.
CREATE TABLE course_revisions (
    id                 uuid PRIMARY KEY,
    course_id          uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
    status             text NOT NULL CHECK (status IN ('draft', 'in_review', 'rejected', 'approved')),
    submission_id      uuid,
    submitted_at       timestamptz,
    review_reason      text,
    -- Whether the revision was submitted after the course's latest unlisting.
    is_relisting       boolean NOT NULL DEFAULT false,
    title              text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    category           category NOT NULL,
    description        text NOT NULL CHECK (char_length(description) <= 4000),
    price_ugx          bigint NOT NULL CHECK (price_ugx BETWEEN 5000 AND 500000),
    spoken_language    text NOT NULL CHECK (spoken_language IN ('en', 'lg', 'other')),
    thumbnail_photo_id uuid REFERENCES photos,
    -- Derived on save and submit, so that lists need no join to lessons or media.
    thumbnail_key      text,
    lesson_count       integer NOT NULL DEFAULT 0 CHECK (lesson_count BETWEEN 0 AND 300),
    updated_at         timestamptz NOT NULL,
    UNIQUE (course_id, id),
    CHECK (status = 'draft' OR num_nulls(submission_id, submitted_at, thumbnail_key) = 0)
);
CREATE UNIQUE INDEX course_revisions_one_open_idx ON course_revisions (course_id) WHERE status <> 'approved';
CREATE INDEX course_revisions_queue_idx ON course_revisions (submitted_at, id) WHERE status = 'in_review';
CREATE INDEX course_revisions_thumbnail_photo_id_idx ON course_revisions (thumbnail_photo_id);

ALTER TABLE courses ADD FOREIGN KEY (id, live_revision_id) REFERENCES course_revisions (course_id, id);

-- The identity of a lesson, which progress and questions reference across revisions.
CREATE TABLE lessons (
    id        uuid PRIMARY KEY,
    course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE
);
CREATE INDEX lessons_course_id_idx ON lessons (course_id);

CREATE TABLE revision_modules (
    revision_id uuid NOT NULL REFERENCES course_revisions ON DELETE CASCADE,
    module_id   uuid NOT NULL,
    position    integer NOT NULL CHECK (position BETWEEN 0 AND 49),
    title       text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    PRIMARY KEY (revision_id, module_id),
    UNIQUE (revision_id, position)
);

-- position counts across the whole revision; position 0 is the preview.
CREATE TABLE revision_lessons (
    revision_id uuid NOT NULL,
    lesson_id   uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
    module_id   uuid NOT NULL,
    position    integer NOT NULL CHECK (position BETWEEN 0 AND 299),
    title       text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    video_id    uuid REFERENCES videos,
    PRIMARY KEY (revision_id, lesson_id),
    UNIQUE (revision_id, position),
    FOREIGN KEY (revision_id, module_id) REFERENCES revision_modules ON DELETE CASCADE
);
CREATE INDEX revision_lessons_lesson_id_idx ON revision_lessons (lesson_id);
CREATE INDEX revision_lessons_video_id_idx ON revision_lessons (video_id);

-- A block belongs to the video, so it holds in every revision until the lesson has another video.
CREATE TABLE video_blocks (
    video_id uuid PRIMARY KEY REFERENCES videos ON DELETE CASCADE,
    reason   text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 2000)
);
