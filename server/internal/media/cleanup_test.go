package media_test

import (
	"errors"
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func (f *fixture) runCleanupAfter(delay time.Duration) {
	f.clock.Advance(delay)
	require.NoError(f, f.service.DeleteExpiredMedia(f.Context()))
}

func (f *fixture) countMediaRows() int {
	var rowCount int
	require.NoError(f, f.db.Raw("SELECT (SELECT count(*) FROM videos) + (SELECT count(*) FROM photos)").Scan(&rowCount).Error)
	return rowCount
}

// createUnreferencedMedia stores a ready lesson, a public photo and a private photo.
func (f *fixture) createUnreferencedMedia() {
	f.transcodeVideo(f.uploadVideo(media.KindLesson))
	mediatest.UploadPhoto(f, f.service, f.owner, media.PurposeThumbnail)
	mediatest.UploadPhoto(f, f.service, f.owner, media.PurposeMessage)
}

func (f *fixture) requireNoMedia() {
	require.Zero(f, f.countMediaRows())
	require.Empty(f, f.listFileNames(f.storeDirectory))
}

func TestUnfinishedUploadExpiresAfterSevenDays(t *testing.T) {
	f := newFixture(t)
	id := f.createUpload(10)
	require.NoError(t, f.saveChunk(id, 0, 10))
	f.runCleanupAfter(media.RetentionPeriod - time.Second)
	require.Equal(t, media.StateUploading, f.getVideo(id).State)

	f.runCleanupAfter(time.Second)

	require.Equal(t, new(media.FailureUploadExpired), f.getVideo(id).Failure)
	require.Empty(t, f.listFileNames(f.storeDirectory))
}

func TestUnreferencedMediaIsDeletedAfterSevenDays(t *testing.T) {
	f := newFixture(t)
	f.createUnreferencedMedia()
	f.runCleanupAfter(media.RetentionPeriod - time.Second)
	require.Equal(t, 3, f.countMediaRows())

	f.runCleanupAfter(time.Second)

	f.requireNoMedia()
}

func TestDeletedUsersMediaIsDeletedWithoutDelay(t *testing.T) {
	f := newFixture(t)
	f.createUnreferencedMedia()
	require.NoError(t, f.saveChunk(f.createUpload(10), 0, 10))
	require.NoError(t, f.db.Exec("UPDATE users SET phone = NULL, deleted_at = now()").Error)

	f.runCleanupAfter(0)

	f.requireNoMedia()
}

func TestDiscardedUploadIsDeletedWithoutDelay(t *testing.T) {
	f := newFixture(t)
	id := f.createUpload(10)
	require.NoError(t, f.saveChunk(id, 0, 10))
	require.NoError(t, media.DiscardVideo(f.db, id))

	f.runCleanupAfter(0)

	f.requireNoMedia()
}

func TestDiscardedPhotoIsDeletedWithoutDelay(t *testing.T) {
	f := newFixture(t)
	mediatest.UploadPhoto(t, f.service, f.owner, media.PurposeMessage)
	require.NoError(t, media.DiscardPhotos(f.db, f.db.Table("photos").Select("id")))

	f.runCleanupAfter(0)

	f.requireNoMedia()
}

func TestCleanupConditionsCoverEveryTableThatReferencesMedia(t *testing.T) {
	f := newFixture(t)
	var actual []string

	err := f.db.Raw(`SELECT conrelid::regclass::text FROM pg_constraint
		WHERE confrelid IN ('videos'::regclass, 'photos'::regclass) AND confdeltype <> 'c'`).Scan(&actual).Error

	require.NoError(t, err)
	expected := []string{"revision_lessons", "shorts", "course_revisions", "application_photos", "messages"}
	require.ElementsMatch(t, expected, actual, "add each new reference without ON DELETE CASCADE to the conditions in cleanup.go")
}

func TestDeletionThatTheStoreRefusedIsRetried(t *testing.T) {
	f := newFixture(t)
	mediatest.UploadPhoto(t, f.service, f.owner, media.PurposeFarm)
	f.clock.Advance(media.RetentionPeriod)
	f.store.err = errors.New("store is down")
	require.ErrorIs(t, f.service.DeleteExpiredMedia(t.Context()), f.store.err)
	f.store.err = nil

	f.runCleanupAfter(0)

	f.requireNoMedia()
}

func TestChunkThatArrivesAfterItsVideoIsDeletedLeavesNoObject(t *testing.T) {
	f := newFixture(t)
	id, result := f.createUpload(2), make(chan error)
	body, client := io.Pipe()
	go func() { result <- f.service.SaveChunk(t.Context(), f.owner, id, 0, body) }()
	_, err := client.Write([]byte("xx"))
	require.NoError(t, err)
	require.NoError(t, media.DiscardVideo(f.db, id))
	f.runCleanupAfter(0)

	require.NoError(t, client.Close())

	require.ErrorIs(t, <-result, media.ErrUploadClosed)
	f.requireNoMedia()
}
