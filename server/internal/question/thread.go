// The thread model and its state rules.

package question

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
)

// Status is the state of a thread.
type Status string

// The states of a thread.
const (
	StatusWaiting  Status = "waiting"
	StatusAnswered Status = "answered"
	StatusClosed   Status = "closed"
)

// Thread is a question and the conversation that follows it. Its messages are numbered from 1.
type Thread struct {
	ID                     uuid.UUID
	CourseID               uuid.UUID
	LearnerID              uuid.UUID
	InstructorID           uuid.UUID
	LessonID               *uuid.UUID
	PositionSec            int
	Status                 Status
	Excerpt                string
	LastSequence           int
	LearnerReadSequence    int
	InstructorReadSequence int
	AskedAt                time.Time
	DueAt                  time.Time
	RemindedAt             *time.Time
	FlaggedAt              *time.Time
	AnsweredAt             *time.Time
	ClosedAt               *time.Time
	LastMessageAt          time.Time
}

// IsUnread reports whether userID is a participant who has not read the last message.
func (t *Thread) IsUnread(userID uuid.UUID) bool {
	return t.isParticipant(userID) && *t.getReadSequence(userID) < t.LastSequence
}

func (t *Thread) isParticipant(userID uuid.UUID) bool {
	return userID == t.LearnerID || userID == t.InstructorID
}

func (t *Thread) listParticipants() []uuid.UUID {
	return []uuid.UUID{t.LearnerID, t.InstructorID}
}

func (t *Thread) getReadSequence(participantID uuid.UUID) *int {
	if participantID == t.LearnerID {
		return &t.LearnerReadSequence
	}
	return &t.InstructorReadSequence
}

// authorizeRead returns apperror.ErrNotFound to anyone who may not know that the thread exists.
func (t *Thread) authorizeRead(actor account.Actor, now time.Time) error {
	waitedUntil := cmp.Or(t.AnsweredAt, t.ClosedAt, &now)
	hasBeenOverdue := !waitedUntil.Before(t.DueAt)
	if t.isParticipant(actor.UserID) || (actor.Role == account.RoleReviewer && hasBeenOverdue) {
		return nil
	}
	return apperror.ErrNotFound
}

// appendMessage updates t for a message from senderID, and reports whether that is the answer.
func (t *Thread) appendMessage(senderID uuid.UUID, now time.Time) (isAnswer bool) {
	// A message that was typed offline must not mark as read what arrived in the meantime.
	hasReadAll := !t.IsUnread(senderID) || t.LastSequence == 1
	t.LastSequence++
	t.LastMessageAt = now
	if hasReadAll {
		*t.getReadSequence(senderID) = t.LastSequence
	}
	isAnswer = t.Status == StatusWaiting && senderID == t.InstructorID
	if isAnswer {
		t.Status, t.AnsweredAt = StatusAnswered, &now
	}
	return isAnswer
}

// lockThread returns a thread that actor participates in, locked until tx ends.
func lockThread(tx *gorm.DB, actor account.Actor, id uuid.UUID) (Thread, error) {
	var thread Thread
	if err := tx.Clauses(database.ForUpdate).Take(&thread, "id = ?", id).Error; err != nil {
		return Thread{}, database.MapNotFound(err)
	}
	if err := thread.authorizeRead(actor, tx.NowFunc()); err != nil {
		return Thread{}, err
	}
	if !thread.isParticipant(actor.UserID) {
		return Thread{}, apperror.ErrForbidden.WithMessage("a reviewer can only read a thread")
	}
	return thread, nil
}
