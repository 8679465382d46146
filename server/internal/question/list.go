// The queries that read threads for a learner, an instructor and a reviewer.

package question

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
	"ensigo/server/internal/pagination"
)

// ThreadView is a thread with the names that a screen shows.
type ThreadView struct {
	Thread
	CourseTitle    string
	LearnerName    string
	InstructorName string
	// InstructorPhone is for reviewers only.
	InstructorPhone string
	// LessonTitle is nil unless the thread references a lesson of the live revision.
	LessonTitle  *string
	LessonNumber int
	InboxGroup   int16
	InboxOrder   int64
}

// Counts are the numbers on a user's tab badges.
type Counts struct {
	UnreadCount int
	InboxCount  int
}

type inboxKey struct {
	Group int16     `json:"g"`
	Order int64     `json:"o"`
	ID    uuid.UUID `json:"i"`
}

// GetThread returns a thread to its learner, its instructor, and reviewers once it has been overdue.
func (s *Service) GetThread(ctx context.Context, actor account.Actor, id uuid.UUID) (ThreadView, error) {
	var view ThreadView
	if err := selectViews(s.DB.WithContext(ctx)).Where("t.id = ?", id).Take(&view).Error; err != nil {
		return ThreadView{}, database.MapNotFound(err)
	}
	if err := view.authorizeRead(actor, s.Clock.Now()); err != nil {
		return ThreadView{}, err
	}
	return view, nil
}

// ListThreads returns the threads that actor asked, in one course or all, latest message first.
func (s *Service) ListThreads(
	ctx context.Context, actor account.Actor, courseID *uuid.UUID, request pagination.Request,
) (pagination.Page[ThreadView], error) {
	query := selectViews(s.DB.WithContext(ctx)).Where("t.learner_id = ?", actor.UserID)
	if courseID != nil {
		query = query.Where("t.course_id = ?", courseID)
	}
	order := pagination.TimeOrder{TimeColumn: "t.last_message_at", IDColumn: "t.id", Descending: true}
	return pagination.FindByTime(query, request, order, func(view ThreadView) pagination.TimeKey {
		return pagination.TimeKey{Time: view.LastMessageAt, ID: view.ID}
	})
}

// ListInbox returns the threads of actor's courses: waiting ones by deadline, then unread follow-ups, then the rest.
func (s *Service) ListInbox(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[ThreadView], error) {
	key, hasCursor, err := pagination.DecodeCursor[inboxKey](request)
	if err != nil {
		return pagination.Page[ThreadView]{}, err
	}
	query := selectViews(s.DB.WithContext(ctx)).Where("t.instructor_id = ?", actor.UserID)
	if hasCursor {
		query = query.Where("(t.inbox_group, t.inbox_order, t.id) > (?, ?, ?)", key.Group, key.Order, key.ID)
	}
	var views []ThreadView
	if err := query.Order("t.inbox_group, t.inbox_order, t.id").Limit(request.GetQueryLimit()).Find(&views).Error; err != nil {
		return pagination.Page[ThreadView]{}, err
	}
	return pagination.NewPage(views, request, func(view ThreadView) inboxKey {
		return inboxKey{Group: view.InboxGroup, Order: view.InboxOrder, ID: view.ID}
	})
}

// ListOverdue returns to a reviewer the waiting threads that are past their deadline, oldest first.
func (s *Service) ListOverdue(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[ThreadView], error) {
	if err := actor.RequireRole(account.RoleReviewer); err != nil {
		return pagination.Page[ThreadView]{}, err
	}
	query := selectViews(s.DB.WithContext(ctx)).Scopes(filterOverdue)
	order := pagination.TimeOrder{TimeColumn: "t.due_at", IDColumn: "t.id"}
	return pagination.FindByTime(query, request, order, func(view ThreadView) pagination.TimeKey {
		return pagination.TimeKey{Time: view.DueAt, ID: view.ID}
	})
}

// CountOverdue returns the number of waiting threads that are past their deadline.
func CountOverdue(db *gorm.DB) (int64, error) {
	var threadCount int64
	err := db.Table("threads t").Scopes(filterOverdue).Count(&threadCount).Error
	return threadCount, err
}

// GetCounts returns how many threads need actor's attention as a learner and as an instructor.
func (s *Service) GetCounts(ctx context.Context, actor account.Actor) (Counts, error) {
	var counts Counts
	err := s.DB.WithContext(ctx).Raw(`SELECT
		(SELECT count(*) FROM threads WHERE learner_id = ? AND learner_read_sequence < last_sequence) AS unread_count,
		(SELECT count(*) FROM threads WHERE instructor_id = ? AND inbox_group < 2) AS inbox_count`,
		actor.UserID, actor.UserID).Take(&counts).Error
	return counts, err
}

func filterOverdue(query *gorm.DB) *gorm.DB {
	return query.Where("t.status = 'waiting' AND t.due_at <= ?", query.NowFunc())
}

// Each LIMIT makes its subquery a lookup by key. As plain joins, these six tables take PostgreSQL
// longer to order than to read, and it orders them again for each request that has a cursor or a deadline.
const viewJoins = `
	CROSS JOIN LATERAL (
		SELECT r.id, r.title FROM courses c JOIN course_revisions r ON r.id = c.live_revision_id WHERE c.id = t.course_id LIMIT 1
	) r
	CROSS JOIN LATERAL (SELECT name FROM users WHERE id = t.learner_id LIMIT 1) learner
	CROSS JOIN LATERAL (SELECT name, phone FROM users WHERE id = t.instructor_id LIMIT 1) instructor
	LEFT JOIN LATERAL (
		SELECT title, position FROM revision_lessons WHERE revision_id = r.id AND lesson_id = t.lesson_id LIMIT 1
	) rl ON true`

func selectViews(db *gorm.DB) *gorm.DB {
	return db.Table("threads t").
		Select(`t.*, r.title AS course_title, learner.name AS learner_name,
			instructor.name AS instructor_name, instructor.phone AS instructor_phone,
			rl.title AS lesson_title, rl.position + 1 AS lesson_number`).
		Joins(viewJoins)
}
