-- Videos, from upload to rendition, and photos. A ready video and a photo never change.

-- +goose Up
CREATE TABLE videos (
    id                uuid PRIMARY KEY,
    owner_id          uuid NOT NULL REFERENCES users,
    kind              text NOT NULL CHECK (kind IN ('lesson', 'short')),
    state             text NOT NULL CHECK (state IN ('uploading', 'processing', 'ready', 'failed')),
    failure           text,
    source_size_bytes bigint NOT NULL CHECK (source_size_bytes > 0),
    -- Each transcode attempt writes under a new media_key, which also identifies its lease.
    media_key         text,
    poster_key        text,
    duration_sec      integer CHECK (duration_sec > 0),
    size_bytes        bigint CHECK (size_bytes > 0),
    attempt_count     integer NOT NULL DEFAULT 0,
    lease_expires_at  timestamptz,
    is_discarded      boolean NOT NULL DEFAULT false,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    CHECK ((state = 'failed') = (failure IS NOT NULL)),
    CHECK (state <> 'ready' OR num_nulls(media_key, poster_key, duration_sec, size_bytes) = 0)
);
CREATE INDEX videos_owner_id_idx ON videos (owner_id);
CREATE INDEX videos_unfinished_idx ON videos (state, updated_at) WHERE state IN ('uploading', 'processing');

CREATE TABLE upload_chunks (
    video_id    uuid NOT NULL REFERENCES videos ON DELETE CASCADE,
    chunk_index integer NOT NULL CHECK (chunk_index >= 0),
    PRIMARY KEY (video_id, chunk_index)
);

CREATE TABLE photos (
    id           uuid PRIMARY KEY,
    owner_id     uuid NOT NULL REFERENCES users,
    purpose      text NOT NULL CHECK (purpose IN ('thumbnail', 'farm', 'message')),
    image_key    text NOT NULL UNIQUE,
    width        integer NOT NULL CHECK (width > 0),
    height       integer NOT NULL CHECK (height > 0),
    created_at   timestamptz NOT NULL,
    is_discarded boolean NOT NULL DEFAULT false
);
CREATE INDEX photos_owner_id_idx ON photos (owner_id);
