// Package deletion removes a user's personal data from every domain, in one transaction.
// Purchases, earnings and payouts stay for accounting, with no phone number.
package deletion

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/course"
	"ensigo/server/internal/instructor"
	"ensigo/server/internal/media"
	"ensigo/server/internal/notification"
	"ensigo/server/internal/payout"
	"ensigo/server/internal/playback"
	"ensigo/server/internal/purchase"
	"ensigo/server/internal/question"
	"ensigo/server/internal/short"
)

// The order matters: the first two steps read rows that later steps delete.
var steps = []func(tx *gorm.DB, userID uuid.UUID) error{
	eraseReviewReasons,
	payout.CloseAccount,
	purchase.ErasePayerPhones,
	instructor.DeleteUserData,
	func(tx *gorm.DB, userID uuid.UUID) error { return course.DeleteUserData(tx, userID, tx.NowFunc()) },
	question.DeleteUserData,
	playback.DeleteUserData,
	short.DeleteUserData,
	notification.DeleteUserData,
}

// Service deletes accounts.
type Service struct {
	DB    *gorm.DB
	Media *media.Service
}

// DeleteAccount deletes the data of actor and ends their sessions. The media cleanup task then
// deletes their photos and videos, except those of published courses, which buyers keep.
func (s *Service) DeleteAccount(ctx context.Context, actor account.Actor) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, actor.UserID)
		if err != nil {
			return err
		}
		for _, deleteData := range steps {
			if err := deleteData(tx, user.ID); err != nil {
				return err
			}
		}
		return account.EraseUser(tx, user)
	})
	if err != nil {
		return err
	}
	s.Media.RequestCleanup(ctx)
	return nil
}

// eraseReviewReasons keeps who decided what and when. A reason is free text that may name the user.
func eraseReviewReasons(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE review_decisions SET reason = ''
		WHERE subject_id IN (
			SELECT id FROM instructor_applications WHERE user_id = @user
			UNION ALL SELECT id FROM shorts WHERE author_id = @user
			UNION ALL SELECT id FROM courses WHERE instructor_id = @user
			UNION ALL SELECT lessons.id FROM lessons JOIN courses ON courses.id = course_id WHERE instructor_id = @user
		)`, sql.Named("user", userID)).Error
	if err != nil {
		return fmt.Errorf("erase review reasons: %w", err)
	}
	return nil
}
