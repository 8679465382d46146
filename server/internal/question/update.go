// Changes to a thread that add no message: reading and closing.

package question

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
)

// SetReadPosition marks the messages up to sequence as read by actor. The position never decreases.
func (s *Service) SetReadPosition(ctx context.Context, actor account.Actor, threadID uuid.UUID, sequence int) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := lockThread(tx, actor, threadID)
		if err != nil {
			return err
		}
		readSequence := thread.getReadSequence(actor.UserID)
		*readSequence = max(*readSequence, min(sequence, thread.LastSequence))
		return tx.Updates(&thread).Error
	})
}

// CloseThread ends a thread that actor asked. Closing it again changes nothing.
func (s *Service) CloseThread(ctx context.Context, actor account.Actor, threadID uuid.UUID) (ThreadView, error) {
	var thread Thread
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if thread, err = lockThread(tx, actor, threadID); err != nil {
			return err
		}
		if actor.UserID != thread.LearnerID {
			return apperror.ErrForbidden.WithMessage("only the learner can close a thread")
		}
		if thread.Status == StatusClosed {
			return nil
		}
		return tx.Model(&thread).Updates(Thread{Status: StatusClosed, ClosedAt: new(tx.NowFunc())}).Error
	})
	if err != nil {
		return ThreadView{}, err
	}
	s.Events.Publish(ctx, thread.listParticipants(), Event{Type: EventThreadClosed, ThreadID: threadID})
	return s.GetThread(ctx, actor, threadID)
}
