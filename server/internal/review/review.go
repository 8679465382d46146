// Package review implements the reviewers' queues, decisions and takedowns. It authorizes each
// action, records it and notifies the author; the subject's own package changes its state.
package review

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/usertext"
)

// SubjectKind is what a Record is about.
type SubjectKind string

// The subjects of review.
const (
	SubjectApplication SubjectKind = "application"
	SubjectCourse      SubjectKind = "course"
	SubjectLesson      SubjectKind = "lesson"
	SubjectShort       SubjectKind = "short"
)

// Outcome is what a reviewer decided.
type Outcome string

// The outcomes of review. Every outcome but OutcomeApprove needs a reason.
const (
	OutcomeApprove  Outcome = "approve"
	OutcomeReject   Outcome = "reject"
	OutcomeTakedown Outcome = "takedown"
)

// Record states who decided what, when and why.
type Record struct {
	ID           uuid.UUID
	ReviewerID   uuid.UUID
	AuthorID     uuid.UUID
	SubjectKind  SubjectKind
	SubjectID    uuid.UUID
	SubmissionID *uuid.UUID
	Outcome      Outcome
	// Reason may be empty for an approval.
	Reason    string
	DecidedAt time.Time
}

// TableName is the table of Record, for GORM.
func (Record) TableName() string {
	return "review_decisions"
}

// Service serves reviewers.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// notice is the notification that tells an author about a decision.
type notice struct {
	authorID uuid.UUID
	content  notification.Content
}

// applyRecord runs apply, stores record and schedules the notice, all in one transaction.
func (s *Service) applyRecord(
	ctx context.Context, actor account.Actor, record Record, apply func(*gorm.DB, Record) (notice, error),
) error {
	if err := actor.RequireRole(account.RoleReviewer); err != nil {
		return err
	}
	reason, err := cleanReason(record)
	if err != nil {
		return err
	}
	record.ID, record.ReviewerID, record.Reason = uuid.New(), actor.UserID, reason
	record.DecidedAt = database.GetTimestamp(s.Clock)

	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		notice, err := apply(tx, record)
		if err != nil {
			return err
		}
		record.AuthorID = notice.authorID
		if err := tx.Create(&record).Error; err != nil {
			return fmt.Errorf("record decision: %w", err)
		}
		return notification.Schedule(tx, notice.authorID, notice.content)
	})
}

// DeleteUserData erases the reasons given to a user, which are free text that may name them.
// Who decided what and when stays.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Model(&Record{}).Where("author_id = ?", userID).Update("reason", "").Error; err != nil {
		return fmt.Errorf("erase review reasons: %w", err)
	}
	return nil
}

func cleanReason(record Record) (string, error) {
	if record.Outcome != OutcomeApprove {
		return usertext.RequireMultiline("reason", record.Reason, usertext.MaxMessageLength)
	}
	reason := usertext.CleanMultiline(record.Reason)
	return reason, usertext.CheckLength("reason", reason, usertext.MaxMessageLength)
}
