// A buyer's position in each lesson, and its completion.

package playback

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/course"
	"ensigo/server/internal/database"
)

// completionPercent is the share of a lesson's duration at which it is complete.
const completionPercent = 90

// ProgressUpdate is a position that the phone reports, possibly long after it was reached.
type ProgressUpdate struct {
	PositionSec int
	// Completed reports that playback has reached completionPercent at any time.
	Completed bool
	// WatchedAt is when the phone was at PositionSec. Nil means now.
	WatchedAt *time.Time
}

// A stale update keeps the stored position, but its completion still counts.
// The lock on the user orders the write against account deletion.
const saveProgressStatement = `
	INSERT INTO lesson_progress AS stored (user_id, lesson_id, position_sec, completed, watched_at)
	SELECT id, ?, ?, ?, ? FROM users WHERE id = ? AND deleted_at IS NULL FOR SHARE
	ON CONFLICT (user_id, lesson_id) DO UPDATE SET
		position_sec = CASE WHEN excluded.watched_at >= stored.watched_at THEN excluded.position_sec ELSE stored.position_sec END,
		completed = stored.completed OR excluded.completed,
		watched_at = greatest(stored.watched_at, excluded.watched_at)`

// SaveProgress stores the position of a buyer unless a newer one is stored. Completion is permanent.
func (s *Service) SaveProgress(ctx context.Context, actor account.Actor, lessonID uuid.UUID, update ProgressUpdate) error {
	lesson, err := s.findLiveLesson(ctx, actor, lessonID)
	if err != nil {
		return err
	}
	if !lesson.IsOwned {
		return course.ErrNotEntitled
	}

	// A phone whose clock is ahead would otherwise make every later update look stale.
	watchedAt := database.GetTimestamp(s.Clock)
	if update.WatchedAt != nil && update.WatchedAt.Before(watchedAt) {
		watchedAt = *update.WatchedAt
	}
	durationSec := *lesson.Video.DurationSec
	isCompleted := update.Completed || 100*update.PositionSec >= completionPercent*durationSec
	positionSec := min(update.PositionSec, durationSec)
	err = s.DB.WithContext(ctx).Exec(saveProgressStatement, lessonID, positionSec, isCompleted, watchedAt, actor.UserID).Error
	if err != nil {
		return fmt.Errorf("save progress: %w", err)
	}
	return nil
}

// DeleteUserData deletes the progress of a user. Entitlements stay, as part of the purchase record.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM lesson_progress WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete progress: %w", err)
	}
	return nil
}
