package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"ensigo/server/internal/app"
	"ensigo/server/internal/config"
)

// useFFmpegWithoutZscale replaces PATH with programs that list only the libx264 encoder.
func useFFmpegWithoutZscale(t *testing.T) {
	directory := t.TempDir()
	for _, program := range []string{"ffmpeg", "ffprobe"} {
		require.NoError(t, os.WriteFile(filepath.Join(directory, program), []byte("#!/bin/sh\necho ' libx264 '\n"), 0o700))
	}
	t.Setenv("PATH", directory)
}

func TestWorkerRefusesToStartWithoutZscale(t *testing.T) {
	useFFmpegWithoutZscale(t)
	process := &app.Process{App: &app.App{}}
	process.Config.TranscodeConcurrency = 1

	require.ErrorContains(t, runWorker(t.Context(), process, nil), "ffmpeg has no zscale filter")
}

func TestWorkerWithoutTranscodesNeedsNoZscale(t *testing.T) {
	useFFmpegWithoutZscale(t)

	require.NoError(t, checkTranscoder(t.Context(), config.Config{TranscodeConcurrency: 0}))
}
