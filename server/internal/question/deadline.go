// The background tasks that follow a waiting thread: the 36-hour reminder and the overdue flag.

package question

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/course"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/task"
)

// The background tasks of this package.
const (
	TaskRemind        task.Type = "question:remind"
	TaskFlagOverdue   task.Type = "question:flag-overdue"
	TaskReportOverdue task.Type = "question:report-overdue"
)

const (
	reminderDelay        = 36 * time.Hour
	deadlineScanInterval = 30 * time.Second
	deadlineBatchSize    = 500
)

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		task.NewSweep(TaskRemind, deadlineScanInterval, s.sendReminders),
		task.NewSweep(TaskFlagOverdue, deadlineScanInterval, s.flagOverdue),
		task.NewSweep(TaskReportOverdue, reportScanInterval, s.sendOverdueReport),
	}
}

// sendReminders marks a thread and schedules its reminder in one transaction, so each is sent once.
func (s *Service) sendReminders(ctx context.Context) error {
	var threads []Thread
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if threads, err = claimWaitingThreads(tx, "reminded_at", answerTimeLimit-reminderDelay); err != nil {
			return err
		}
		for _, thread := range threads {
			offer, err := course.GetOffer(tx, thread.CourseID)
			if err != nil {
				return err
			}
			err = notification.Schedule(tx, thread.InstructorID, notification.NewReminder(thread.ID, offer.Title))
			if err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("schedule reminders: %w", err)
	}
	for _, thread := range threads {
		s.Events.Publish(ctx, []uuid.UUID{thread.InstructorID}, Event{Type: EventThreadDue, ThreadID: thread.ID})
	}
	return nil
}

// flagOverdue only tells connected apps. Whether a thread is overdue follows from its DueAt.
func (s *Service) flagOverdue(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	threads, err := claimWaitingThreads(db, "flagged_at", 0)
	if err != nil || len(threads) == 0 {
		return err
	}
	var reviewerIDs []uuid.UUID
	if err := db.Table("users").Where("role = 'reviewer'").Pluck("id", &reviewerIDs).Error; err != nil {
		return fmt.Errorf("find reviewers: %w", err)
	}
	for _, thread := range threads {
		s.Events.Publish(ctx, append(thread.listParticipants(), reviewerIDs...), Event{Type: EventThreadDue, ThreadID: thread.ID})
	}
	return nil
}

// claimWaitingThreads sets the empty timestamp column of waiting threads that are due within timeLeft.
// column is written into SQL, so it must be a constant.
func claimWaitingThreads(db *gorm.DB, column string, timeLeft time.Duration) ([]Thread, error) {
	now := db.NowFunc()
	var threads []Thread
	err := db.Raw(fmt.Sprintf(`
		WITH due AS (
			SELECT id FROM threads WHERE status = 'waiting' AND due_at <= ? AND %[1]s IS NULL
			ORDER BY due_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED)
		UPDATE threads SET %[1]s = ? FROM due WHERE threads.id = due.id RETURNING threads.*`, column),
		now.Add(timeLeft), deadlineBatchSize, now).Find(&threads).Error
	return threads, err
}
