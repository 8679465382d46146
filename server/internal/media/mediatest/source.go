// Generates the videos and photos that tests upload.

package mediatest

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

// RunFFmpeg writes a temporary file named fileName with ffmpeg, and returns its path.
func RunFFmpeg(t testing.TB, fileName string, arguments ...string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	command := exec.CommandContext(t.Context(), "ffmpeg", append(arguments, "-v", "error", path)...)
	output, err := command.CombinedOutput()
	require.NoError(t, err, string(output))
	return path
}

// GenerateVideo returns a small silent MP4 that transcodes in a fraction of a second.
func GenerateVideo(t testing.TB, durationSeconds int) []byte {
	t.Helper()
	path := RunFFmpeg(t, "source.mp4", "-f", "lavfi", "-i", "color=green:size=64x36:rate=5",
		"-t", strconv.Itoa(durationSeconds), "-preset", "ultrafast")
	data, err := os.ReadFile(path)
	require.NoError(t, err)
	return data
}

// GeneratePhoto returns a small JPEG.
func GeneratePhoto(t testing.TB) []byte {
	t.Helper()
	return EncodeJPEG(t, imaging.New(64, 48, color.RGBA{G: 160, A: 255}))
}

// EncodeJPEG returns source as a JPEG of high quality.
func EncodeJPEG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, source, &jpeg.Options{Quality: 95}))
	return buffer.Bytes()
}
