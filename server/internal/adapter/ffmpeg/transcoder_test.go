package ffmpeg_test

import (
	"bytes"
	"context"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/media"
)

func requireFailure(t *testing.T, sourcePath string, expected media.FailureReason) {
	t.Helper()
	_, err := ffmpeg.Transcoder{}.TranscodeVideo(t.Context(), buildRequest(t, sourcePath, media.PackagingMP4))
	var actual *media.SourceError
	require.ErrorAs(t, err, &actual)
	require.Equal(t, expected, actual.Reason)
}

func writeSource(t *testing.T, directory, content string) string {
	t.Helper()
	path := filepath.Join(directory, "source")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func readFile(t *testing.T, path string) []byte {
	t.Helper()
	data, err := os.ReadFile(path)
	require.NoError(t, err)
	return data
}

func TestHLSPackagingIndexesOneFileInFourSecondSegments(t *testing.T) {
	t.Parallel()
	request := buildRequest(t, generateClip(t, "a.mp4", "testsrc=size=64x36:rate=5:duration=9"), media.PackagingHLS)

	actual, err := ffmpeg.Transcoder{}.TranscodeVideo(t.Context(), request)

	require.NoError(t, err)
	require.Equal(t, 9*time.Second, actual)
	playlist := string(readFile(t, filepath.Join(request.OutputDirectory, media.PlaylistFileName)))
	require.Equal(t, 2, strings.Count(playlist, "#EXTINF:4.0"))
	require.Equal(t, 3, strings.Count(playlist, "\n"+media.VideoFileName+"\n"))
}

func TestMP4PackagingPutsTheIndexBeforeTheMedia(t *testing.T) {
	t.Parallel()
	data := readFile(t, transcodeClip(t, generateClip(t, "a.mp4", "testsrc=size=64x36:duration=0.2")))

	require.Less(t, bytes.Index(data, []byte("moov")), bytes.Index(data, []byte("mdat")))
}

func TestVideoStreamShorterThanTheAudioHasAPoster(t *testing.T) {
	t.Parallel()
	output := transcodeClip(t, generateClip(t, "a.mp4", "color=size=64x36:duration=0.2[out0];sine=duration=4[out1]"))

	require.Equal(t, 64, openPoster(t, output).Bounds().Dx())
}

func TestSourceAtTheDurationLimitIsAccepted(t *testing.T) {
	t.Parallel()
	require.FileExists(t, transcodeClip(t, generateClip(t, "a.mp4", "color=size=64x36:rate=5:duration=10")))
}

func TestSourceOverTheDurationLimitFails(t *testing.T) {
	t.Parallel()
	requireFailure(t, generateClip(t, "a.mp4", "color=size=64x36:rate=5:duration=11"), media.FailureDurationExceeded)
}

func TestOverlongSourceWithoutADeclaredDurationFails(t *testing.T) {
	t.Parallel()
	source := generateClip(t, "a.mkv", "color=size=64x36:rate=5:duration=20", "-live", "1")

	requireFailure(t, source, media.FailureDurationExceeded)
}

func TestTruncatedSourceFails(t *testing.T) {
	t.Parallel()
	data := readFile(t, generateClip(t, "a.mp4", "testsrc2=size=160x90:duration=6", "-movflags", "+faststart"))

	requireFailure(t, writeSource(t, t.TempDir(), string(data[:len(data)/2])), media.FailureTruncatedInput)
}

func TestSourceWithoutVideoFails(t *testing.T) {
	t.Parallel()
	requireFailure(t, generateClip(t, "a.mp4", "sine=duration=1"), media.FailureNoVideoStream)
}

func TestSourceThatIsNotAVideoFails(t *testing.T) {
	t.Parallel()
	requireFailure(t, writeSource(t, t.TempDir(), "Feed the layers at seven."), media.FailureUnreadableInput)
}

func TestPlaylistSourceIsNotFollowed(t *testing.T) {
	t.Parallel()
	directory := filepath.Dir(generateClip(t, "a.mp4", "color=size=64x36:duration=1"))

	requireFailure(t, writeSource(t, directory, "ffconcat version 1.0\nfile a.mp4\n"), media.FailureUnreadableInput)
}

func TestCancellationIsNotASourceError(t *testing.T) {
	t.Parallel()
	request := buildRequest(t, generateClip(t, "a.mp4", "color=size=64x36:duration=1"), media.PackagingMP4)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := ffmpeg.Transcoder{}.TranscodeVideo(ctx, request)

	require.ErrorIs(t, err, context.Canceled)
	require.NotErrorAs(t, err, new(*media.SourceError))
}
