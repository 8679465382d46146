// The gateway to the video encoder.

package media

import (
	"context"
	"fmt"
	"time"
)

// Names of the files that a Transcoder writes to its output directory.
const (
	VideoFileName    = "video.mp4"
	PlaylistFileName = "playlist.m3u8"
	PosterFileName   = "poster.png"
)

// Packaging is the container layout of a rendition.
type Packaging string

const (
	// PackagingMP4 is a faststart MP4.
	PackagingMP4 Packaging = "mp4"
	// PackagingHLS is one fragmented MP4 with a byte-range playlist.
	PackagingHLS Packaging = "hls"
)

// Transcoder converts an uploaded video into the mobile rendition.
type Transcoder interface {
	// TranscodeVideo writes VideoFileName, PosterFileName and, for PackagingHLS, PlaylistFileName.
	// It returns the rendition's duration, or a *SourceError if the source can never be transcoded.
	TranscodeVideo(ctx context.Context, request TranscodeRequest) (time.Duration, error)
}

// TranscodeRequest describes one transcode. Both paths are absolute, and OutputDirectory exists.
type TranscodeRequest struct {
	SourcePath      string
	OutputDirectory string
	MaxDuration     time.Duration
	Packaging       Packaging
}

// SourceError reports a defect of the source video, so a retry cannot succeed.
type SourceError struct {
	Reason FailureReason
	Detail string
}

func (e *SourceError) Error() string {
	return fmt.Sprintf("%s: %s", e.Reason, e.Detail)
}
