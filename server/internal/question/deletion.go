// The removal of a deleted user's threads and messages.

package question

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/media"
)

// DeleteUserData deletes the threads that userID asked and the messages that they sent, and closes
// the threads that they taught. Call it after locking the user's row and before deleting their photos.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	// The instructor's photos are not the user's media, so the cleanup task would keep them for media.RetentionPeriod.
	photoIDs := tx.Table("messages").Select("photo_id").
		Where("thread_id IN (SELECT id FROM threads WHERE learner_id = ?)", userID)
	if err := media.DiscardPhotos(tx, photoIDs); err != nil {
		return err
	}
	for _, statement := range []string{
		`DELETE FROM threads WHERE learner_id = @user`,
		`UPDATE threads SET status = 'closed', closed_at = coalesce(closed_at, @now), learner_read_sequence = last_sequence
		 WHERE instructor_id = @user`,
		`DELETE FROM messages WHERE sender_id = @user`,
		`DELETE FROM instructor_answer_times WHERE instructor_id = @user`,
	} {
		if err := tx.Exec(statement, sql.Named("user", userID), sql.Named("now", tx.NowFunc())).Error; err != nil {
			return fmt.Errorf("delete threads and messages: %w", err)
		}
	}
	return nil
}
