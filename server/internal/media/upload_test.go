package media_test

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/task/tasktest"
)

func newUploadRequest(sizeBytes int64) media.UploadRequest {
	return media.UploadRequest{ID: uuid.New(), Kind: media.KindLesson, SizeBytes: sizeBytes}
}

func TestRepeatedCreationResumesWithTheMissingChunks(t *testing.T) {
	f := newFixture(t)
	request := newUploadRequest(2*media.ChunkSizeBytes + 10)
	_, err := f.service.CreateUpload(t.Context(), f.owner, request)
	require.NoError(t, err)
	require.NoError(t, f.saveChunk(request.ID, 1, media.ChunkSizeBytes))

	actual, err := f.service.CreateUpload(t.Context(), f.owner, request)

	require.NoError(t, err)
	require.Equal(t, 3, actual.ChunkCount)
	require.Equal(t, []int{0, 2}, actual.MissingChunkIndexes)
}

func TestChunksSentOutOfOrderAndTwiceReassembleTheSource(t *testing.T) {
	f := newFixture(t)
	expected := make([]byte, 2*media.ChunkSizeBytes+10)
	rand.Read(expected)
	chunks := slices.Collect(slices.Chunk(expected, media.ChunkSizeBytes))
	id := f.createUpload(int64(len(expected)))
	for _, index := range []int{2, 0, 1, 0} {
		require.NoError(t, f.service.SaveChunk(t.Context(), f.owner, id, index, bytes.NewReader(chunks[index])))
	}
	_, err := f.service.CompleteUpload(t.Context(), f.owner, id)
	require.NoError(t, err)
	var actual []byte
	f.transcoder.hook = func(_ context.Context, request media.TranscodeRequest) (err error) {
		actual, err = os.ReadFile(request.SourcePath)
		return err
	}

	f.transcodeVideo(id)

	require.True(t, bytes.Equal(expected, actual))
}

func TestUploadNeedsAnApplication(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.CreateUpload(t.Context(), f.createLearner(), newUploadRequest(10))

	require.ErrorIs(t, err, media.ErrApplicationRequired)
}

func TestUploadOverTheSizeLimitIsRefused(t *testing.T) {
	f := newFixture(t)
	f.createUpload(media.MaxVideoBytes)

	_, err := f.service.CreateUpload(t.Context(), f.owner, newUploadRequest(media.MaxVideoBytes+1))

	require.ErrorIs(t, err, media.ErrVideoTooLarge)
}

func TestUnfinishedUploadsAreLimitedPerUser(t *testing.T) {
	f := newFixture(t)
	for range media.MaxUnfinishedUploads {
		f.createUpload(10)
	}

	_, err := f.service.CreateUpload(t.Context(), f.owner, newUploadRequest(10))

	require.ErrorIs(t, err, media.ErrUploadLimitReached)
}

func TestAnotherUsersUploadIDIsAConflict(t *testing.T) {
	f := newFixture(t)
	request := media.UploadRequest{ID: f.createUpload(10), Kind: media.KindLesson, SizeBytes: 10}

	_, err := f.service.CreateUpload(t.Context(), f.createApplicant(), request)

	require.ErrorIs(t, err, apperror.ErrIDConflict)
}

func TestAnotherUsersUploadIsNotFound(t *testing.T) {
	f := newFixture(t)
	id, other := f.createUpload(1), f.createApplicant()

	_, getError := f.service.GetUpload(t.Context(), other, id)
	_, completeError := f.service.CompleteUpload(t.Context(), other, id)

	require.ErrorIs(t, getError, apperror.ErrNotFound)
	require.ErrorIs(t, completeError, apperror.ErrNotFound)
	require.ErrorIs(t, f.service.SaveChunk(t.Context(), other, id, 0, bytes.NewReader([]byte{0})), apperror.ErrNotFound)
	require.ErrorIs(t, f.service.CancelUpload(t.Context(), other, id), apperror.ErrNotFound)
}

func TestChunkWithAWrongSizeOrIndexIsRefused(t *testing.T) {
	f := newFixture(t)
	id := f.createUpload(media.ChunkSizeBytes + 10)

	for _, chunk := range []struct{ index, sizeBytes int }{{0, 10}, {0, 0}, {1, 9}, {1, 11}, {2, 10}, {-1, 10}} {
		require.ErrorIs(t, f.saveChunk(id, chunk.index, chunk.sizeBytes), media.ErrChunkInvalid, "%+v", chunk)
	}
}

func TestChunkThatTheStoreRefusedIsStillMissing(t *testing.T) {
	f := newFixture(t)
	id := f.createUpload(10)
	f.store.err = errors.New("store is down")
	require.ErrorIs(t, f.saveChunk(id, 0, 10), f.store.err)

	_, err := f.service.CompleteUpload(t.Context(), f.owner, id)

	require.ErrorIs(t, err, media.ErrUploadIncomplete)
}

func TestRepeatedCompletionEnqueuesOneTranscode(t *testing.T) {
	f := newFixture(t)
	id := mediatest.UploadVideo(t, f.service, f.owner, media.KindLesson, []byte("source"))

	actual, err := f.service.CompleteUpload(t.Context(), f.owner, id)

	require.NoError(t, err)
	require.Equal(t, media.StateProcessing, actual.State)
	require.Equal(t, []tasktest.Task{{Type: media.TaskTranscode, ID: id}}, f.queue.Drain())
}

func TestCancelledUploadRefusesChunks(t *testing.T) {
	f := newFixture(t)
	id := f.createUpload(10)

	require.NoError(t, f.service.CancelUpload(t.Context(), f.owner, id))

	require.Equal(t, new(media.FailureUploadCancelled), f.getVideo(id).Failure)
	require.ErrorIs(t, f.saveChunk(id, 0, 10), media.ErrUploadClosed)
}

func TestCancellationLeavesAReadyVideoUnchanged(t *testing.T) {
	f := newFixture(t)
	video := mediatest.CreateVideo(t, f.db, f.owner.UserID, media.KindLesson)

	require.NoError(t, f.service.CancelUpload(t.Context(), f.owner, video.ID))

	require.Equal(t, media.StateReady, f.getVideo(video.ID).State)
}
