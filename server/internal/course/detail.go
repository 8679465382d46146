// The live revision of a course, as one caller sees it.

package course

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
)

// minAnsweredThreadCount is how many answers make an instructor's median answer time worth showing.
const minAnsweredThreadCount = 5

// Detail is the page of a course.
type Detail struct {
	Access
	Details
	RatingTotals
	ID             uuid.UUID
	ThumbnailKey   string
	Instructor     InstructorProfile `gorm:"embedded;embeddedPrefix:instructor_"`
	OwnRating      *int
	OpenPurchaseID *uuid.UUID
	Modules        []LiveModule `gorm:"-"`
	LessonCount    int          `gorm:"-"`
	DurationSec    int          `gorm:"-"`
	SizeBytes      int64        `gorm:"-"`
}

// InstructorProfile is the public part of an instructor's application. It is empty once they are deleted.
type InstructorProfile struct {
	Name            string
	Bio             string
	Enterprises     pq.StringArray `gorm:"type:text[]"`
	YearsFarming    int
	District        *string
	MedianAnswerSec *int
	IsDeleted       bool
}

// LiveModule is a module of the live revision.
type LiveModule struct {
	ID      uuid.UUID
	Title   string
	Lessons []LiveLesson
}

// LiveLesson is a lesson of the live revision. WatchedAt is nil until the caller has progress in it.
type LiveLesson struct {
	ID            uuid.UUID
	ModuleID      uuid.UUID
	ModuleTitle   string
	Title         string
	DurationSec   int
	SizeBytes     int64
	IsPreview     bool
	BlockedReason *string
	PositionSec   int
	Completed     bool
	WatchedAt     *time.Time
}

const detailQuery = `
	SELECT c.id, c.instructor_id, c.unlisted_at IS NULL AS is_listed, c.rating_count, c.rating_sum,
		r.title, r.category, r.description, r.price_ugx, r.spoken_language, r.thumbnail_key,
		u.name AS instructor_name, u.deleted_at IS NOT NULL AS instructor_is_deleted,
		a.bio AS instructor_bio, a.enterprises AS instructor_enterprises,
		a.years_farming AS instructor_years_farming, a.district AS instructor_district,
		(SELECT median_sec FROM instructor_answer_times
		 WHERE instructor_id = a.user_id AND answered_count >= @minAnswered) AS instructor_median_answer_sec,
		EXISTS (SELECT FROM entitlements WHERE user_id = @user AND course_id = c.id) AS is_owned,
		(SELECT stars FROM ratings WHERE user_id = @user AND course_id = c.id) AS own_rating,
		(SELECT id FROM purchases WHERE user_id = @user AND course_id = c.id
		 AND status IN ('initiated', 'pending') AND expires_at > @now) AS open_purchase_id
	FROM courses c
	JOIN course_revisions r ON r.id = c.live_revision_id
	JOIN users u ON u.id = c.instructor_id
	LEFT JOIN instructor_applications a ON a.user_id = c.instructor_id
	WHERE c.id = @course`

const liveLessonsQuery = `
	SELECT l.lesson_id AS id, l.module_id, m.title AS module_title, l.title, l.position = 0 AS is_preview,
		v.duration_sec, v.size_bytes, b.reason AS blocked_reason, p.position_sec, p.completed, p.watched_at
	FROM revision_lessons l
	JOIN revision_modules m USING (revision_id, module_id)
	JOIN videos v ON v.id = l.video_id
	LEFT JOIN video_blocks b ON b.video_id = l.video_id
	LEFT JOIN lesson_progress p ON p.user_id = @user AND p.lesson_id = l.lesson_id
	WHERE l.revision_id = (SELECT live_revision_id FROM courses WHERE id = @course)
	ORDER BY l.position`

// GetCourse returns the live revision of a course, or apperror.ErrNotFound if actor may not view it.
func (s *Service) GetCourse(ctx context.Context, actor account.Actor, courseID uuid.UUID) (Detail, error) {
	db := s.DB.WithContext(ctx)
	parameters := map[string]any{
		"course": courseID, "user": actor.UserID, "now": database.GetTimestamp(s.Clock), "minAnswered": minAnsweredThreadCount,
	}
	var detail Detail
	if err := db.Raw(detailQuery, parameters).Take(&detail).Error; err != nil {
		return Detail{}, database.MapNotFound(err)
	}
	if !detail.CanView(actor) {
		return Detail{}, apperror.ErrNotFound
	}

	var lessons []LiveLesson
	if err := db.Raw(liveLessonsQuery, parameters).Find(&lessons).Error; err != nil {
		return Detail{}, fmt.Errorf("find live lessons: %w", err)
	}
	for _, lesson := range lessons {
		detail.addLesson(lesson)
	}
	return detail, nil
}

func (d *Detail) addLesson(lesson LiveLesson) {
	if len(d.Modules) == 0 || d.Modules[len(d.Modules)-1].ID != lesson.ModuleID {
		d.Modules = append(d.Modules, LiveModule{ID: lesson.ModuleID, Title: lesson.ModuleTitle})
	}
	module := &d.Modules[len(d.Modules)-1]
	module.Lessons = append(module.Lessons, lesson)
	d.LessonCount++
	d.DurationSec += lesson.DurationSec
	d.SizeBytes += lesson.SizeBytes
}
