// Package ffmpeg implements media.Transcoder with the ffmpeg and ffprobe programs on PATH.
package ffmpeg

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strconv"
	"time"

	"ensigo/server/internal/media"
)

const (
	// A recording that a phone stops at the limit runs a few frames over it, and the AAC encoder
	// pads the output further.
	sourceDurationTolerance = 500 * time.Millisecond
	outputDurationTolerance = 750 * time.Millisecond
	// truncationTolerance is how much shorter than its source an output may be.
	truncationTolerance = time.Second
	// maxPosterOffset skips the first seconds, in which the camera is often not yet aimed.
	maxPosterOffset = 3 * time.Second
)

// Transcoder implements media.Transcoder. The zero value is ready to use.
type Transcoder struct{}

// TranscodeVideo implements media.Transcoder.
func (Transcoder) TranscodeVideo(ctx context.Context, request media.TranscodeRequest) (time.Duration, error) {
	encodedPath := filepath.Join(request.OutputDirectory, "encoded.mp4")
	output, err := encodeVideo(ctx, request, encodedPath)
	if err != nil {
		return 0, err
	}
	if err := extractPoster(ctx, encodedPath, output.Duration, request.OutputDirectory); err != nil {
		return 0, convertRejection(err, media.FailureTranscodeFailed)
	}

	if request.Packaging == media.PackagingHLS {
		err = RemuxToHLS(ctx, encodedPath, request.OutputDirectory)
	} else {
		err = os.Rename(encodedPath, filepath.Join(request.OutputDirectory, media.VideoFileName))
	}
	if err != nil {
		return 0, convertRejection(err, media.FailureTranscodeFailed)
	}
	return output.Duration, nil
}

func encodeVideo(ctx context.Context, request media.TranscodeRequest, outputPath string) (videoProperties, error) {
	source, err := probeVideo(ctx, request.SourcePath)
	if err != nil {
		return videoProperties{}, err
	}
	if source.Duration > request.MaxDuration+sourceDurationTolerance {
		return videoProperties{}, newDurationError(source.Duration, request.MaxDuration)
	}
	if _, err := runProgram(ctx, "ffmpeg", buildEncodeArguments(request, source, outputPath)...); err != nil {
		return videoProperties{}, convertRejection(err, media.FailureTranscodeFailed)
	}

	output, err := probeVideo(ctx, outputPath)
	if err != nil {
		return videoProperties{}, err
	}
	if output.Duration > request.MaxDuration+outputDurationTolerance {
		return videoProperties{}, newDurationError(output.Duration, request.MaxDuration)
	}
	// ffmpeg exits with 0 on a truncated faststart MP4, so only the durations reveal it.
	if output.Duration < source.Duration-truncationTolerance {
		return videoProperties{}, &media.SourceError{
			Reason: media.FailureTruncatedInput,
			Detail: fmt.Sprintf("decoded %s of the declared duration %s", output.Duration, source.Duration),
		}
	}
	return output, nil
}

func newDurationError(duration, maxDuration time.Duration) error {
	return &media.SourceError{
		Reason: media.FailureDurationExceeded,
		Detail: fmt.Sprintf("duration %s exceeds the limit %s", duration, maxDuration),
	}
}

// extractPoster overwrites one image with each frame up to the offset. Unlike seeking, that also
// yields a frame when the video stream is shorter than the audio stream.
func extractPoster(ctx context.Context, videoPath string, duration time.Duration, outputDirectory string) error {
	offset := min(duration/2, maxPosterOffset)
	_, err := runProgram(ctx, "ffmpeg", "-t", fmt.Sprintf("%dms", offset.Milliseconds()+1), "-i", "file:"+videoPath,
		"-vf", "select='isnan(prev_selected_t)+gte(t-prev_selected_t,0.9)'", "-fps_mode", "passthrough",
		"-compression_level", "0", "-update", "1", "file:"+filepath.Join(outputDirectory, media.PosterFileName))
	return err
}

// RemuxToHLS packages an encoded video as media.VideoFileName and media.PlaylistFileName, without encoding it again.
func RemuxToHLS(ctx context.Context, videoPath, outputDirectory string) error {
	_, err := runProgram(ctx, "ffmpeg", "-i", "file:"+videoPath, "-c", "copy", "-f", "hls",
		"-hls_time", strconv.Itoa(segmentSeconds), "-hls_playlist_type", "vod", "-hls_segment_type", "fmp4",
		"-hls_flags", "single_file+independent_segments",
		"-hls_segment_filename", filepath.Join(outputDirectory, media.VideoFileName),
		filepath.Join(outputDirectory, media.PlaylistFileName))
	return err
}
