// The transcode task: runs one attempt under a lease, and records its outcome.

package media

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// MaxTranscodeAttempts stops a video that crashes or times out every worker that takes it.
const MaxTranscodeAttempts = 5

// TranscodeVideo makes a due video ready or failed, and does nothing for any other video.
// After an error the video is due again within LeaseDuration.
func (s *Service) TranscodeVideo(ctx context.Context, id uuid.UUID) error {
	video, previousMediaKey, err := s.acquireLease(ctx, id)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	columns, err := s.runAttempt(ctx, video, previousMediaKey)
	if sourceError, isPermanent := errors.AsType[*SourceError](err); isPermanent {
		slog.InfoContext(ctx, "video cannot be transcoded", "videoId", id, "error", sourceError)
		columns, err = buildFailure(sourceError.Reason), nil
	}
	if err != nil {
		return errors.Join(fmt.Errorf("transcode video %s: %w", id, err), s.revertAttemptCount(ctx, video, err))
	}
	// A shutdown at this point must not discard the finished work.
	if err := s.updateLeasedVideo(context.WithoutCancel(ctx), video, columns); err != nil {
		return err
	}
	return s.deleteSource(ctx, id)
}

// runAttempt returns the column values of the ready video.
func (s *Service) runAttempt(ctx context.Context, video Video, previousMediaKey *string) (map[string]any, error) {
	var renewal sync.WaitGroup
	defer renewal.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	renewal.Go(func() {
		s.renewLease(ctx, video)
		cancel()
	})

	if previousMediaKey != nil {
		if err := s.store.DeleteObjects(ctx, *previousMediaKey); err != nil {
			return nil, err
		}
	}
	if video.AttemptCount > MaxTranscodeAttempts {
		detail := fmt.Sprintf("%d attempts crashed or timed out", MaxTranscodeAttempts)
		return nil, &SourceError{Reason: FailureTranscodeFailed, Detail: detail}
	}
	return s.createRendition(ctx, video)
}

// revertAttemptCount excludes an attempt from MaxTranscodeAttempts unless the transcoder failed, so that
// a store outage or a deployment never fails a video. Only a shutdown releases the lease: after an
// error, its remainder is the retry delay.
func (s *Service) revertAttemptCount(ctx context.Context, video Video, attemptError error) error {
	columns := map[string]any{"attempt_count": video.AttemptCount - 1}
	if errors.Is(ctx.Err(), context.Canceled) {
		columns["lease_expires_at"] = nil
	} else if errors.Is(attemptError, errTranscoderFailed) {
		return nil
	}
	return s.updateLeasedVideo(context.WithoutCancel(ctx), video, columns)
}
