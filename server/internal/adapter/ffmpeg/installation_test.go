package ffmpeg_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/ffmpeg"
)

func TestInstallationCheckAcceptsTheInstalledFFmpeg(t *testing.T) {
	require.NoError(t, ffmpeg.CheckInstallation(t.Context()))
}

func TestInstallationCheckNamesAMissingProgram(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	require.ErrorContains(t, ffmpeg.CheckInstallation(t.Context()), "ffmpeg 5.1 or later is required")
}
