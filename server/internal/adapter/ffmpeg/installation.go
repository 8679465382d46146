// Start-up checks of the installed ffmpeg.

package ffmpeg

import (
	"bytes"
	"context"
	"errors"
	"fmt"
)

// CheckInstallation returns an error unless ffprobe, and an ffmpeg with libx264, are on PATH.
func CheckInstallation(ctx context.Context) error {
	if _, err := runProgram(ctx, "ffprobe", "-version"); err != nil {
		return fmt.Errorf("ffmpeg 5.1 or later is required: %w", err)
	}
	encoders, err := runProgram(ctx, "ffmpeg", "-encoders")
	if err != nil {
		return fmt.Errorf("ffmpeg 5.1 or later is required: %w", err)
	}
	if !bytes.Contains(encoders, []byte(" libx264 ")) {
		return errors.New("ffmpeg has no libx264 encoder: use a build configured with --enable-libx264")
	}
	return nil
}

// CheckHDRSupport returns an error unless ffmpeg can tone-map HDR, which iPhones record by default.
func CheckHDRSupport(ctx context.Context) error {
	filters, err := runProgram(ctx, "ffmpeg", "-filters")
	if err != nil {
		return fmt.Errorf("list ffmpeg filters: %w", err)
	}
	if !bytes.Contains(filters, []byte(" zscale ")) {
		return errors.New("ffmpeg has no zscale filter, which HDR sources need: use a build configured with --enable-libzimg")
	}
	return nil
}
