// Package question implements the threads in which a buyer asks a course's instructor,
// and the 48-hour deadline for the answer.
package question

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/notification"
)

// Errors that a sender can act on.
var (
	ErrWaitingLimit = apperror.New(apperror.KindConflict, "waiting_limit_reached",
		"the learner has 3 waiting threads in this course")
	ErrThreadClosed          = apperror.New(apperror.KindConflict, "thread_closed", "the thread is closed")
	ErrInstructorUnavailable = apperror.New(apperror.KindConflict, "instructor_unavailable",
		"the instructor has deleted their account")
)

// Service reads and writes threads.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Events        EventPublisher
	Notifications *notification.Service
}

// EventPublisher reaches the connected apps of users.
type EventPublisher interface {
	// Publish is called after commit. It returns quickly, and only logs a failure.
	Publish(ctx context.Context, userIDs []uuid.UUID, event Event)
}

// EventType is the contract's RealtimeEventType.
type EventType string

// The types of event.
const (
	EventMessageNew     EventType = "message.new"
	EventThreadAnswered EventType = "thread.answered"
	EventThreadDue      EventType = "thread.due"
	EventThreadClosed   EventType = "thread.closed"
)

// Event is the contract's RealtimeEvent. It names what changed, and has no content.
type Event struct {
	Type      EventType `json:"type"`
	ThreadID  uuid.UUID `json:"threadId,omitzero"`
	MessageID uuid.UUID `json:"messageId,omitzero"`
}
