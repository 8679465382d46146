// Package deletion removes a user's personal data from every domain, in one transaction.
// Purchases, earnings and payouts stay for accounting, with no phone number.
package deletion

import (
	"context"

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
	"ensigo/server/internal/review"
	"ensigo/server/internal/short"
)

// The order matters: payout.CloseAccount reads the application, which a later step deletes.
// The last two steps follow those that wait for a concurrent review decision, so they see its rows.
var steps = []func(tx *gorm.DB, userID uuid.UUID) error{
	payout.CloseAccount,
	purchase.ErasePayerPhones,
	instructor.DeleteUserData,
	course.DeleteUserData,
	question.DeleteUserData,
	playback.DeleteUserData,
	short.DeleteUserData,
	review.DeleteUserData,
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
