// A learner's view of their own purchases.

package purchase

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/payout"
)

// Receipt is a purchase with its current status, its course's title and its refund, if any.
type Receipt struct {
	Purchase
	CourseTitle  string
	RefundStatus *payout.Status
	RefundSentAt *time.Time
	// ExpiresIn is the time left to approve an open purchase.
	ExpiresIn time.Duration `gorm:"-"`
}

// GetReceipt returns one of the caller's purchases.
func (s *Service) GetReceipt(ctx context.Context, actor account.Actor, id uuid.UUID) (Receipt, error) {
	var receipt Receipt
	if err := s.selectReceipts(ctx, actor).Take(&receipt, "purchases.id = ?", id).Error; err != nil {
		return Receipt{}, database.MapNotFound(err)
	}
	receipt.applyTime(s.Clock.Now())
	return receipt, nil
}

// ListReceipts returns the caller's purchases, newest first.
func (s *Service) ListReceipts(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[Receipt], error) {
	order := pagination.TimeOrder{TimeColumn: "purchases.created_at", IDColumn: "purchases.id", Descending: true}
	page, err := pagination.FindByTime(s.selectReceipts(ctx, actor), request, order, func(receipt Receipt) pagination.TimeKey {
		return pagination.TimeKey{Time: receipt.CreatedAt, ID: receipt.ID}
	})
	for index := range page.Items {
		page.Items[index].applyTime(s.Clock.Now())
	}
	return page, err
}

// selectReceipts skips failed refunds, because each has been replaced by a retry.
func (s *Service) selectReceipts(ctx context.Context, actor account.Actor) *gorm.DB {
	return s.DB.WithContext(ctx).Table("purchases").
		Select(`purchases.*, course_revisions.title AS course_title,
			refunds.status AS refund_status, refunds.settled_at AS refund_sent_at`).
		Joins("JOIN courses ON courses.id = purchases.course_id").
		Joins("JOIN course_revisions ON course_revisions.id = courses.live_revision_id").
		Joins("LEFT JOIN transfers AS refunds ON refunds.purchase_id = purchases.id AND refunds.status <> 'failed'").
		Where("purchases.user_id = ?", actor.UserID)
}

func (r *Receipt) applyTime(now time.Time) {
	r.Status = r.GetStatus(now)
	if r.SettledAt == nil {
		r.ExpiresIn = max(r.ExpiresAt.Sub(now), 0)
	}
}
