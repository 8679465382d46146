// The library: the courses that a user owns, with progress through their live revisions.

package playback

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ensigo/server/internal/account"
	"ensigo/server/internal/pagination"
)

// LibraryCourse is an owned course.
type LibraryCourse struct {
	CourseID             uuid.UUID
	Title                string
	ThumbnailKey         string
	InstructorID         uuid.UUID
	InstructorName       string
	LessonCount          int
	CompletedLessonCount int
	// NextLessonID is the most recently watched incomplete lesson, else the first incomplete one.
	// It is nil when every lesson is complete or blocked.
	NextLessonID    *uuid.UUID
	NextLessonTitle string
	GrantedAt       time.Time
}

const libraryColumns = `
	e.course_id, e.granted_at, r.title, r.thumbnail_key, r.lesson_count, c.instructor_id, u.name AS instructor_name,
	progress.*`

// The window count runs before LIMIT, so one pass over the lessons yields both the count and the next lesson.
// The inner LIMIT forces a lookup by key: as a plain join, PostgreSQL rereads all of the user's progress for each course.
const libraryJoins = `
	JOIN courses c ON c.id = e.course_id
	JOIN course_revisions r ON r.id = c.live_revision_id
	JOIN users u ON u.id = c.instructor_id
	CROSS JOIN LATERAL (
		SELECT count(*) FILTER (WHERE p.completed) OVER () AS completed_lesson_count,
			CASE WHEN lesson.is_candidate THEN l.lesson_id END AS next_lesson_id,
			l.title AS next_lesson_title
		FROM revision_lessons l
		LEFT JOIN LATERAL (
			SELECT completed, watched_at FROM lesson_progress WHERE user_id = e.user_id AND lesson_id = l.lesson_id LIMIT 1
		) p ON true
		CROSS JOIN LATERAL (
			SELECT p.completed IS NOT TRUE AND NOT EXISTS (SELECT FROM video_blocks WHERE video_id = l.video_id) AS is_candidate
		) lesson
		WHERE l.revision_id = r.id
		ORDER BY lesson.is_candidate DESC, p.watched_at DESC NULLS LAST, l.position
		LIMIT 1
	) progress`

// ListLibrary returns the courses that actor owns, latest purchase first.
func (s *Service) ListLibrary(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[LibraryCourse], error) {
	query := s.DB.WithContext(ctx).Table("entitlements e").
		Select(libraryColumns).
		Joins(libraryJoins).
		Where("e.user_id = ?", actor.UserID)
	order := pagination.TimeOrder{TimeColumn: "e.granted_at", IDColumn: "e.course_id", Descending: true}
	return pagination.FindByTime(query, request, order, func(course LibraryCourse) pagination.TimeKey {
		return pagination.TimeKey{Time: course.GrantedAt, ID: course.CourseID}
	})
}
