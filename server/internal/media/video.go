// The video model. One row is both the upload and, once ready, its immutable rendition.

package media

import (
	"time"

	"github.com/google/uuid"
)

// VideoKind selects a video's duration limit and packaging.
type VideoKind string

// The kinds of video.
const (
	KindLesson VideoKind = "lesson"
	KindShort  VideoKind = "short"
)

// State is a video's stage in the pipeline.
type State string

// The states of a video. StateReady and StateFailed are final.
const (
	StateUploading  State = "uploading"
	StateProcessing State = "processing"
	StateReady      State = "ready"
	StateFailed     State = "failed"
)

// FailureReason is the cause of StateFailed, which the app translates for the instructor.
type FailureReason string

// The causes of StateFailed.
const (
	FailureUnreadableInput  FailureReason = "unreadable_input"
	FailureNoVideoStream    FailureReason = "no_video_stream"
	FailureDurationExceeded FailureReason = "duration_exceeded"
	FailureTruncatedInput   FailureReason = "truncated_input"
	FailureTranscodeFailed  FailureReason = "transcode_failed"
	FailureUploadExpired    FailureReason = "upload_expired"
	FailureUploadCancelled  FailureReason = "upload_cancelled"
)

// Video is a row of the videos table. In StateReady, MediaKey, PosterKey, DurationSec and
// SizeBytes are set and describe the rendition.
type Video struct {
	ID              uuid.UUID
	OwnerID         uuid.UUID
	Kind            VideoKind
	State           State
	Failure         *FailureReason
	SourceSizeBytes int64
	MediaKey        *string
	PosterKey       *string
	DurationSec     *int
	SizeBytes       *int64
	AttemptCount    int
	LeaseExpiresAt  *time.Time
	IsDiscarded     bool
	CreatedAt       time.Time
	UpdatedAt       time.Time
}

func (k VideoKind) getMaxDuration() time.Duration {
	if k == KindShort {
		return 90 * time.Second
	}
	return time.Hour
}

// getPackaging selects HLS for lessons because a player must download an MP4's whole index, 65 kB
// per minute, before the first frame.
func (k VideoKind) getPackaging() Packaging {
	if k == KindShort {
		return PackagingMP4
	}
	return PackagingHLS
}

// buildFailure returns the column values of a video that has failed.
func buildFailure(reason FailureReason) map[string]any {
	return map[string]any{"state": StateFailed, "failure": reason, "lease_expires_at": nil}
}
