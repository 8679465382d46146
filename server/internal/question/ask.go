// Asking: the creation of a thread with its first message.

package question

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/course"
	"ensigo/server/internal/database"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/playback"
	"ensigo/server/internal/usertext"
)

const (
	answerTimeLimit  = 48 * time.Hour
	maxWaitingCount  = 3
	maxExcerptLength = 140
)

// ThreadInput is a new question. The client generates ID, so that a retry creates nothing.
type ThreadInput struct {
	ID          uuid.UUID
	CourseID    uuid.UUID
	LessonID    *uuid.UUID
	PositionSec int
	Message     MessageInput
}

// CreateThread asks the instructor of a course that actor owns, or returns the thread that has input.ID.
func (s *Service) CreateThread(ctx context.Context, actor account.Actor, input ThreadInput) (ThreadView, error) {
	message, err := newMessage(actor, input.ID, input.Message)
	if err != nil {
		return ThreadView{}, err
	}
	var thread Thread
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serializes the waiting limit, and a retry with its original.
		if err := database.LockKey(tx, fmt.Sprintf("threads:%s:%s", actor.UserID, input.CourseID)); err != nil {
			return err
		}
		err := tx.Take(&thread, "id = ? AND learner_id = ? AND course_id = ?", input.ID, actor.UserID, input.CourseID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			thread, err = insertThread(tx, input, message)
		}
		return err
	})
	if err != nil {
		return ThreadView{}, err
	}
	s.Events.Publish(ctx, thread.listParticipants(), Event{Type: EventMessageNew, ThreadID: thread.ID, MessageID: message.ID})
	return s.GetThread(ctx, actor, thread.ID)
}

func insertThread(tx *gorm.DB, input ThreadInput, message Message) (Thread, error) {
	offer, err := course.GetOffer(tx, input.CourseID)
	if err != nil {
		return Thread{}, err
	}
	now := tx.NowFunc()
	excerpt := []rune(usertext.CleanLine(message.Text))
	thread := Thread{
		ID: input.ID, CourseID: input.CourseID, LearnerID: message.SenderID, InstructorID: offer.InstructorID,
		PositionSec: input.PositionSec, Status: StatusWaiting, Excerpt: string(excerpt[:min(len(excerpt), maxExcerptLength)]),
		AskedAt: now, DueAt: now.Add(answerTimeLimit),
	}
	if err := authorizeQuestion(tx, thread); err != nil {
		return Thread{}, err
	}
	if thread.LessonID, err = resolveLesson(tx, input); err != nil {
		return Thread{}, err
	}

	thread.appendMessage(message.SenderID, now)
	if err := tx.Create(&thread).Error; err != nil {
		return Thread{}, mapIDConflict(err)
	}
	if err := insertMessage(tx, thread, message); err != nil {
		return Thread{}, err
	}
	return thread, notification.Schedule(tx, thread.InstructorID, notification.NewQuestion(thread.ID, offer.Title))
}

func authorizeQuestion(tx *gorm.DB, thread Thread) error {
	isEntitled, err := playback.HasEntitlement(tx, thread.LearnerID, thread.CourseID)
	if err != nil {
		return err
	}
	if !isEntitled {
		return course.ErrNotEntitled
	}

	// The share lock makes a concurrent account deletion wait, and then see this thread.
	var activeIDs []uuid.UUID
	err = tx.Table("users").Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Where("id IN ? AND deleted_at IS NULL", thread.listParticipants()).Pluck("id", &activeIDs).Error
	switch {
	case err != nil:
		return fmt.Errorf("lock participants: %w", err)
	case !slices.Contains(activeIDs, thread.LearnerID):
		return apperror.ErrUnauthenticated
	case !slices.Contains(activeIDs, thread.InstructorID):
		return ErrInstructorUnavailable
	}

	var waitingCount int64
	err = tx.Model(&Thread{}).
		Where("learner_id = ? AND course_id = ? AND status = 'waiting'", thread.LearnerID, thread.CourseID).
		Count(&waitingCount).Error
	if err == nil && waitingCount >= maxWaitingCount {
		return ErrWaitingLimit
	}
	return err
}

// resolveLesson drops a reference to a lesson that a revision removed while the question waited on the phone.
func resolveLesson(tx *gorm.DB, input ThreadInput) (*uuid.UUID, error) {
	if input.LessonID == nil {
		return nil, nil
	}
	var lesson struct{ LiveID *uuid.UUID }
	err := tx.Table("lessons l").Select("rl.lesson_id AS live_id").
		Joins("JOIN courses c ON c.id = l.course_id").
		Joins("LEFT JOIN revision_lessons rl ON rl.revision_id = c.live_revision_id AND rl.lesson_id = l.id").
		Where("l.id = ? AND l.course_id = ?", input.LessonID, input.CourseID).Take(&lesson).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.NewFieldError("lessonId", "invalid", "must be a lesson of the course")
	}
	return lesson.LiveID, err
}

func mapIDConflict(err error) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.ErrIDConflict
	}
	return err
}
