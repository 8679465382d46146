// The lease that gives one worker a processing video. The worker renews it while it runs, so the
// video becomes due again soon after a crash.

package media

import (
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
)

// LeaseDuration is the longest that a crashed worker blocks a video. It is also the retry delay.
const LeaseDuration = time.Minute

const leaseRenewalInterval = LeaseDuration / 4

// ListDueTranscodes returns processing videos that no worker holds, oldest first.
func (s *Service) ListDueTranscodes(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.selectDueVideos(s.db.WithContext(ctx)).Order("updated_at").Limit(transcodeScanLimit).Pluck("id", &ids).Error
	return ids, err
}

func (s *Service) selectDueVideos(db *gorm.DB) *gorm.DB {
	return db.Model(&Video{}).
		Where("state = ? AND (lease_expires_at IS NULL OR lease_expires_at <= ?)", StateProcessing, s.clock.Now())
}

// acquireLease starts an attempt under a new media key. It also returns the key of the previous
// attempt, if any. The error is gorm.ErrRecordNotFound if the video is not due.
func (s *Service) acquireLease(ctx context.Context, id uuid.UUID) (video Video, previousMediaKey *string, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.selectDueVideos(tx).Clauses(database.ForUpdate).Take(&video, "id = ?", id).Error; err != nil {
			return err
		}
		previousMediaKey = video.MediaKey
		video.MediaKey = new(buildRenditionsPrefix(id) + "/" + rand.Text())
		if video.PosterKey == nil {
			video.PosterKey = new(rand.Text())
		}
		video.AttemptCount++
		video.LeaseExpiresAt = new(s.clock.Now().Add(LeaseDuration))
		return tx.Select("media_key", "poster_key", "attempt_count", "lease_expires_at").Updates(&video).Error
	})
	return video, previousMediaKey, err
}

var errLeaseLost = errors.New("another worker holds the lease of the video")

// updateLeasedVideo sets columns, or returns errLeaseLost.
func (s *Service) updateLeasedVideo(ctx context.Context, video Video, columns map[string]any) error {
	result := s.db.WithContext(ctx).Model(&Video{}).
		Where("id = ? AND state = ? AND media_key = ?", video.ID, StateProcessing, video.MediaKey).Updates(columns)
	if result.Error == nil && result.RowsAffected == 0 {
		return errLeaseLost
	}
	return result.Error
}

// renewLease blocks until ctx ends or the lease is lost.
func (s *Service) renewLease(ctx context.Context, video Video) {
	ticker := s.clock.NewTicker(leaseRenewalInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
		}
		err := s.updateLeasedVideo(ctx, video, map[string]any{"lease_expires_at": s.clock.Now().Add(LeaseDuration)})
		if errors.Is(err, errLeaseLost) {
			return
		}
		if err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "renew transcode lease", "videoId", video.ID, "error", err)
		}
	}
}
