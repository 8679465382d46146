// Changing where payouts go, which needs a fresh code sent to the account's phone.

package instructor

import (
	"context"

	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/phone"
)

// PayoutNumberChange is a new payout destination with the code that authorizes it.
type PayoutNumberChange struct {
	Code        string
	MomoNumber  string
	MomoNetwork string
}

// SendPayoutNumberCode sends actor, who must have an application, a code for ChangePayoutNumber.
func (s *Service) SendPayoutNumberCode(ctx context.Context, actor account.Actor, clientIP string) error {
	if _, err := RequireApplication(s.DB.WithContext(ctx), actor.UserID); err != nil {
		return err
	}
	return s.Account.SendPayoutNumberCode(ctx, actor, clientIP)
}

// ChangePayoutNumber changes the destination of later payouts. An invalid number leaves the code unused.
func (s *Service) ChangePayoutNumber(ctx context.Context, actor account.Actor, change PayoutNumberChange) (Application, error) {
	momoNumber, err := phone.Parse("momoNumber", change.MomoNumber)
	if err != nil {
		return Application{}, err
	}
	application, err := RequireApplication(s.DB.WithContext(ctx), actor.UserID)
	if err != nil {
		return Application{}, err
	}
	err = s.Account.VerifyPayoutNumberCode(ctx, actor, change.Code, func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, actor.UserID); err != nil {
			return err
		}
		return updateApplication(tx, application, map[string]any{"momo_number": momoNumber, "momo_network": change.MomoNetwork})
	})
	if err != nil {
		return Application{}, err
	}
	return s.GetApplication(ctx, actor)
}
