package media_test

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func (f *fixture) listDueTranscodes() []uuid.UUID {
	ids, err := f.service.ListDueTranscodes(f.Context())
	require.NoError(f, err)
	return ids
}

// startStalledTranscode returns once a worker is inside the transcoder. resume lets it continue,
// and returns its result.
func (f *fixture) startStalledTranscode(ctx context.Context, id uuid.UUID) (resume func() error) {
	started, resumed, result := make(chan struct{}), make(chan struct{}), make(chan error)
	f.transcoder.hook = func(context.Context, media.TranscodeRequest) error {
		close(started)
		<-resumed
		return nil
	}
	go func() { result <- f.service.TranscodeVideo(ctx, id) }()
	<-started
	f.transcoder.hook = nil
	return func() error {
		close(resumed)
		return <-result
	}
}

func TestTranscodedLessonKeepsOnlyItsRenditionAndPosters(t *testing.T) {
	f := newFixture(t)

	actual := f.transcodeVideo(f.uploadVideo(media.KindLesson))

	require.Equal(t, media.StateReady, actual.State)
	require.Equal(t, new(5), actual.DurationSec)
	require.Len(t, mediatest.ReadObject(t, f.store, *actual.MediaKey+"/video.mp4"), int(*actual.SizeBytes))
	require.ElementsMatch(t, []string{"video.mp4", "playlist.m3u8", "small.jpg", "large.jpg"}, f.listFileNames(f.storeDirectory))
	require.Empty(t, f.listFileNames(f.workDirectory))
}

func TestReadyVideoIsNotTranscodedAgain(t *testing.T) {
	f := newFixture(t)
	expected := f.transcodeVideo(f.uploadVideo(media.KindShort))

	require.Equal(t, expected, f.transcodeVideo(expected.ID))
}

func TestShortOver90SecondsFailsWithTheCauseAndLeavesNoFiles(t *testing.T) {
	f := newFixture(t)
	id := mediatest.UploadVideo(t, f.service, f.owner, media.KindShort, mediatest.GenerateVideo(t, 91))

	actual := f.transcodeVideo(id)

	require.Equal(t, new(media.FailureDurationExceeded), actual.Failure)
	require.Empty(t, f.listFileNames(f.storeDirectory))
	require.Empty(t, f.listFileNames(f.workDirectory))
}

func TestSourceThatTheStoreLostFailsAsTruncated(t *testing.T) {
	f := newFixture(t)
	id := f.uploadVideo(media.KindLesson)
	require.NoError(t, f.store.DeleteObjects(t.Context(), "uploads"))

	require.Equal(t, new(media.FailureTruncatedInput), f.transcodeVideo(id).Failure)
}

func TestStoreOutageOfAnyLengthOnlyDelaysAVideo(t *testing.T) {
	f := newFixture(t)
	id := f.uploadVideo(media.KindShort)
	f.store.err = errors.New("store is down")
	for range media.MaxTranscodeAttempts + 1 {
		require.ErrorIs(t, f.service.TranscodeVideo(t.Context(), id), f.store.err)
		f.clock.Advance(media.LeaseDuration)
	}
	f.store.err = nil

	require.Equal(t, media.StateReady, f.transcodeVideo(id).State)
}

func TestVideoThatAlwaysCrashesTheTranscoderFails(t *testing.T) {
	f := newFixture(t)
	id := f.uploadVideo(media.KindShort)
	f.transcoder.hook = func(context.Context, media.TranscodeRequest) error { return errors.New("signal: killed") }
	for range media.MaxTranscodeAttempts {
		require.Error(t, f.service.TranscodeVideo(t.Context(), id))
		f.clock.Advance(media.LeaseDuration)
	}

	require.Equal(t, new(media.FailureTranscodeFailed), f.transcodeVideo(id).Failure)
}

func TestShutdownReturnsTheVideoToTheQueueWithoutCountingAnAttempt(t *testing.T) {
	f := newFixture(t)
	id := f.uploadVideo(media.KindShort)
	ctx, cancel := context.WithCancel(t.Context())
	resume := f.startStalledTranscode(ctx, id)

	cancel()

	require.ErrorIs(t, resume(), context.Canceled)
	require.Zero(t, f.getVideo(id).AttemptCount)
	require.Equal(t, []uuid.UUID{id}, f.listDueTranscodes())
}

func TestRunningWorkerRenewsItsLease(t *testing.T) {
	f := newFixture(t)
	id := f.uploadVideo(media.KindShort)
	resume := f.startStalledTranscode(t.Context(), id)
	require.NoError(t, f.clock.BlockUntilContext(t.Context(), 1))

	f.clock.Advance(media.LeaseDuration)

	require.Eventually(t, func() bool {
		ids, err := f.service.ListDueTranscodes(t.Context())
		return err == nil && len(ids) == 0
	}, time.Minute, 10*time.Millisecond)
	require.NoError(t, resume())
}

func TestSecondWorkerSkipsALeasedVideo(t *testing.T) {
	f := newFixture(t)
	id := f.uploadVideo(media.KindShort)
	resume := f.startStalledTranscode(t.Context(), id)

	require.Equal(t, media.StateProcessing, f.transcodeVideo(id).State)
	require.NoError(t, resume())
}

func TestWorkerThatLostItsLeaseChangesNothing(t *testing.T) {
	f := newFixture(t)
	id := f.uploadVideo(media.KindShort)
	resume := f.startStalledTranscode(t.Context(), id)
	require.NoError(t, f.db.Model(&media.Video{ID: id}).Update("lease_expires_at", f.clock.Now()).Error)
	require.Equal(t, []uuid.UUID{id}, f.listDueTranscodes())
	expected := f.transcodeVideo(id)

	require.Error(t, resume())

	require.Equal(t, media.StateReady, expected.State)
	require.Equal(t, expected, f.getVideo(id))
}

func TestOnlyAbandonedWorkDirectoriesAreRemoved(t *testing.T) {
	f := newFixture(t)
	resume := f.startStalledTranscode(t.Context(), f.uploadVideo(media.KindShort))
	abandonedPath := filepath.Join(f.workDirectory, "transcode-abandoned")
	require.NoError(t, os.Mkdir(abandonedPath, 0o750))

	f.service.RemoveAbandonedWorkDirectories(t.Context())

	require.NoDirExists(t, abandonedPath)
	require.Contains(t, f.listFileNames(f.workDirectory), "source")
	require.NoError(t, resume())
}

func TestLessonOver60MinutesFails(t *testing.T) {
	f := newFixture(t)
	source, err := os.ReadFile(mediatest.RunFFmpeg(t, "source.mp4", "-f", "lavfi", "-i", "color=size=16x16:rate=1:duration=3601"))
	require.NoError(t, err)

	actual := f.transcodeVideo(mediatest.UploadVideo(t, f.service, f.owner, media.KindLesson, source))

	require.Equal(t, new(media.FailureDurationExceeded), actual.Failure)
}
