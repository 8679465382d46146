// Messages after the first: the instructor's answer and both participants' follow-ups.

package question

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/course"
	"ensigo/server/internal/database"
	"ensigo/server/internal/notification"
)

// recentAnswerCount is how many of an instructor's latest answers their median answer time covers.
const recentAnswerCount = 100

// CreateMessage adds a participant's message to a thread, or returns the message that has input.ID.
func (s *Service) CreateMessage(
	ctx context.Context, actor account.Actor, threadID uuid.UUID, input MessageInput,
) (Message, error) {
	message, err := newMessage(actor, threadID, input)
	if err != nil {
		return Message{}, err
	}
	var thread Thread
	var isAnswer bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if thread, err = lockThread(tx, actor, threadID); err != nil {
			return err
		}
		err := tx.Take(&Message{}, "id = ? AND thread_id = ? AND sender_id = ?", message.ID, threadID, actor.UserID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			isAnswer, err = insertReply(tx, thread, message)
		}
		return err
	})
	if err != nil {
		return Message{}, err
	}

	s.Events.Publish(ctx, thread.listParticipants(), Event{Type: EventMessageNew, ThreadID: threadID, MessageID: message.ID})
	if isAnswer {
		s.Events.Publish(ctx, thread.listParticipants(), Event{Type: EventThreadAnswered, ThreadID: threadID})
	}
	var stored Message
	err = s.DB.WithContext(ctx).Joins("Photo").Take(&stored, "messages.id = ?", message.ID).Error
	return stored, database.MapNotFound(err)
}

func insertReply(tx *gorm.DB, thread Thread, message Message) (isAnswer bool, err error) {
	if thread.Status == StatusClosed {
		return false, ErrThreadClosed
	}
	isAnswer = thread.appendMessage(message.SenderID, tx.NowFunc())
	if err := tx.Updates(&thread).Error; err != nil {
		return false, fmt.Errorf("update thread: %w", err)
	}
	if err := insertMessage(tx, thread, message); err != nil {
		return false, err
	}
	if isAnswer {
		if err := updateAnswerTime(tx, thread.InstructorID); err != nil {
			return false, err
		}
	}
	return isAnswer, notifyRecipient(tx, thread, message, isAnswer)
}

func notifyRecipient(tx *gorm.DB, thread Thread, message Message, isAnswer bool) error {
	offer, err := course.GetOffer(tx, thread.CourseID)
	switch {
	case err != nil:
		return err
	case isAnswer:
		return notification.Schedule(tx, thread.LearnerID, notification.NewAnswer(thread.ID, offer.Title))
	case message.SenderID == thread.InstructorID:
		return notification.Schedule(tx, thread.LearnerID, notification.NewReply(thread.ID, offer.Title))
	}
	return notification.Schedule(tx, thread.InstructorID, notification.NewFollowUp(thread.ID, offer.Title))
}

// updateAnswerTime stores the instructor's median answer time, so that a course page aggregates nothing.
func updateAnswerTime(tx *gorm.DB, instructorID uuid.UUID) error {
	// Without the lock, two concurrent answers would each miss the other.
	if err := database.LockKey(tx, "answer-time:"+instructorID.String()); err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO instructor_answer_times (instructor_id, answered_count, median_sec)
		SELECT instructor_id, count(*),
		       greatest(0, extract(epoch FROM percentile_cont(0.5) WITHIN GROUP (ORDER BY answered_at - asked_at)))
		FROM (
			SELECT instructor_id, asked_at, answered_at FROM threads
			WHERE instructor_id = ? AND answered_at IS NOT NULL ORDER BY answered_at DESC LIMIT ?
		) recent_answers
		GROUP BY instructor_id
		ON CONFLICT (instructor_id) DO UPDATE SET answered_count = excluded.answered_count, median_sec = excluded.median_sec`,
		instructorID, recentAnswerCount).Error
}
