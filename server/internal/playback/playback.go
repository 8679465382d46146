// Package playback implements what a learner owns and watches: entitlements, the library,
// lesson URLs and progress.
package playback

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/course"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
)

// ErrLessonBlocked refuses playback of a lesson that a reviewer has blocked.
var ErrLessonBlocked = apperror.New(apperror.KindForbidden, "lesson_blocked", "a reviewer has blocked the lesson")

// Service serves learners.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	Media *media.Service
}

type liveLesson struct {
	course.Access
	Video     media.Video `gorm:"embedded"`
	IsPreview bool
	IsBlocked bool
}

const liveLessonQuery = `
	SELECT v.*, c.instructor_id, c.unlisted_at IS NULL AS is_listed, l.position = 0 AS is_preview,
		EXISTS (SELECT FROM entitlements WHERE user_id = ? AND course_id = c.id) AS is_owned,
		EXISTS (SELECT FROM video_blocks WHERE video_id = v.id) AS is_blocked
	FROM revision_lessons l
	JOIN courses c ON c.live_revision_id = l.revision_id
	JOIN videos v ON v.id = l.video_id
	WHERE l.lesson_id = ?`

// GetLessonPlayback returns a signed URL for a lesson of a live revision. Anyone may play the
// preview of a listed course; every other lesson is for its buyers, its author and reviewers.
func (s *Service) GetLessonPlayback(ctx context.Context, actor account.Actor, lessonID uuid.UUID) (media.Playback, error) {
	lesson, err := s.findLiveLesson(ctx, actor, lessonID)
	switch {
	case err != nil:
		return media.Playback{}, err
	case !lesson.IsPreview && !lesson.CanPlayAll(actor):
		return media.Playback{}, course.ErrNotEntitled
	case lesson.IsBlocked && !lesson.CanInspect(actor):
		return media.Playback{}, ErrLessonBlocked
	}
	return s.Media.SignPlayback(ctx, lesson.Video)
}

// findLiveLesson returns apperror.ErrNotFound for a lesson of a course that actor may not view.
func (s *Service) findLiveLesson(ctx context.Context, actor account.Actor, lessonID uuid.UUID) (liveLesson, error) {
	var lesson liveLesson
	if err := s.DB.WithContext(ctx).Raw(liveLessonQuery, actor.UserID, lessonID).Take(&lesson).Error; err != nil {
		return liveLesson{}, database.MapNotFound(err)
	}
	if !lesson.CanView(actor) {
		return liveLesson{}, apperror.ErrNotFound
	}
	return lesson, nil
}
