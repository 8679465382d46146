-- The catalog and its search index, both derived from courses.

-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE VIEW listed_courses AS
SELECT c.id AS course_id, c.instructor_id, c.published_at, c.rating_count, c.rating_sum, u.name AS instructor_name,
       r.title, r.category, r.spoken_language, r.price_ugx, r.thumbnail_key, r.lesson_count,
       strip(to_tsvector('english', concat_ws(' ', r.title, u.name, r.category))) AS headline_vector,
       strip(to_tsvector('english', concat_ws(' ', r.title, u.name, r.category, r.description))) AS search_vector
FROM courses c
JOIN course_revisions r ON r.id = c.live_revision_id
JOIN users u ON u.id = c.instructor_id
WHERE c.unlisted_at IS NULL;

-- A stored copy of listed_courses, so that one index scan yields a filtered, sorted page.
CREATE TABLE catalog_entries AS TABLE listed_courses WITH NO DATA;
ALTER TABLE catalog_entries ADD PRIMARY KEY (course_id), ADD FOREIGN KEY (course_id) REFERENCES courses;
CREATE INDEX catalog_entries_newest_idx ON catalog_entries (published_at, course_id);
CREATE INDEX catalog_entries_category_idx ON catalog_entries (category, published_at, course_id);
CREATE INDEX catalog_entries_language_idx ON catalog_entries (spoken_language, published_at, course_id);
CREATE INDEX catalog_entries_instructor_idx ON catalog_entries (instructor_id, published_at, course_id);
CREATE INDEX catalog_entries_headline_idx ON catalog_entries USING gin (headline_vector) WITH (fastupdate = off);
CREATE INDEX catalog_entries_search_idx ON catalog_entries USING gin (search_vector) WITH (fastupdate = off);

-- The stemmed words of the catalog, against which a misspelled query is corrected.
-- The C collation keeps the terms with a common prefix adjacent.
CREATE TABLE search_terms (
    term text COLLATE "C" PRIMARY KEY
);
CREATE INDEX search_terms_trigram_idx ON search_terms USING gin (term gin_trgm_ops) WITH (fastupdate = off);

-- Account deletion also changes the name, so the words of the old name leave search_terms.
-- +goose StatementBegin
CREATE FUNCTION reindex_instructor_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- A concurrent approval would otherwise add an entry with the old name.
    PERFORM FROM courses WHERE instructor_id = NEW.id ORDER BY id FOR NO KEY UPDATE;

    UPDATE catalog_entries e
    SET instructor_name = l.instructor_name, headline_vector = l.headline_vector, search_vector = l.search_vector
    FROM listed_courses l
    WHERE l.course_id = e.course_id AND e.instructor_id = NEW.id;

    DELETE FROM search_terms
    WHERE term = ANY (tsvector_to_array(to_tsvector('english', OLD.name)))
      AND NOT EXISTS (SELECT FROM catalog_entries WHERE search_vector @@ plainto_tsquery('simple', term));

    INSERT INTO search_terms SELECT unnest(tsvector_to_array(to_tsvector('english', NEW.name)))
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER users_reindex_instructor_name AFTER UPDATE OF name ON users
FOR EACH ROW WHEN (OLD.role = 'instructor' AND OLD.name <> NEW.name)
EXECUTE FUNCTION reindex_instructor_name();
