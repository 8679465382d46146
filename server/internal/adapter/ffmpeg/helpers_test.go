// Generates source clips, transcodes them and inspects the results.

package ffmpeg_test

import (
	"image"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

const maxDuration = 10 * time.Second

// generateClip encodes the lavfi graph, whose outputs may be [out0] for video and [out1] for audio.
func generateClip(t *testing.T, fileName, graph string, outputOptions ...string) string {
	t.Helper()
	return mediatest.RunFFmpeg(t, fileName,
		slices.Concat([]string{"-f", "lavfi", "-i", graph, "-c:v", "libx264", "-preset", "ultrafast"}, outputOptions)...)
}

func buildRequest(t *testing.T, sourcePath string, packaging media.Packaging) media.TranscodeRequest {
	return media.TranscodeRequest{
		SourcePath: sourcePath, OutputDirectory: t.TempDir(), MaxDuration: maxDuration, Packaging: packaging,
	}
}

// transcodeClip returns the path of the MP4 rendition.
func transcodeClip(t *testing.T, sourcePath string) string {
	t.Helper()
	request := buildRequest(t, sourcePath, media.PackagingMP4)
	_, err := ffmpeg.Transcoder{}.TranscodeVideo(t.Context(), request)
	require.NoError(t, err)
	return filepath.Join(request.OutputDirectory, media.VideoFileName)
}

// probeEntries returns the values of ffprobe's entries, separated by spaces.
func probeEntries(t *testing.T, path, streams, entries string) string {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "ffprobe", "-v", "error", "-select_streams", streams,
		"-show_entries", entries, "-of", "default=nw=1:nk=1", path).Output()
	require.NoError(t, err)
	return strings.Join(strings.Fields(string(output)), " ")
}

func openPoster(t *testing.T, videoPath string) image.Image {
	t.Helper()
	poster, err := imaging.Open(filepath.Join(filepath.Dir(videoPath), media.PosterFileName))
	require.NoError(t, err)
	return poster
}
