// The effects of a reviewer's takedown. The review package authorizes and records it.

package course

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
)

// BlockedLesson identifies a lesson that BlockLesson has blocked.
type BlockedLesson struct {
	CourseID     uuid.UUID
	InstructorID uuid.UUID
	VideoID      uuid.UUID
	Title        string
}

const liveLessonQuery = `
	SELECT c.id AS course_id, c.instructor_id, l.video_id, l.title
	FROM revision_lessons l JOIN courses c ON c.live_revision_id = l.revision_id
	WHERE l.lesson_id = ?`

// TakeDownCourse unlists a published course with a reason that its author sees, and returns its offer.
func TakeDownCourse(tx *gorm.DB, courseID uuid.UUID, reason string) (Offer, error) {
	if _, err := lockCourse(tx, courseID); err != nil {
		return Offer{}, err
	}
	offer, err := GetOffer(tx, courseID)
	if err != nil {
		return Offer{}, err
	}
	if err := updateCourse(tx, courseID, map[string]any{"takedown_reason": reason}); err != nil {
		return Offer{}, err
	}
	return offer, removeFromCatalog(tx, courseID)
}

// BlockLesson blocks the video of a live lesson. Blocking it again replaces the reason.
func BlockLesson(tx *gorm.DB, lessonID uuid.UUID, reason string) (BlockedLesson, error) {
	var lesson BlockedLesson
	if err := tx.Raw(liveLessonQuery, lessonID).Take(&lesson).Error; err != nil {
		return BlockedLesson{}, database.MapNotFound(err)
	}
	err := tx.Exec(`
		INSERT INTO video_blocks (video_id, reason) VALUES (?, ?)
		ON CONFLICT (video_id) DO UPDATE SET reason = excluded.reason`, lesson.VideoID, reason).Error
	if err != nil {
		return BlockedLesson{}, fmt.Errorf("block video: %w", err)
	}
	return lesson, nil
}
