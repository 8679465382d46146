// Reconciliation: finding the result of a purchase whose callback never came.

package purchase

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ensigo/server/internal/database"
	"ensigo/server/internal/payment"
)

// ReconcilePurchase queries the purchase id if its check is due. Checks end with a final result,
// or with the first answer after payment.ResolutionTimeout, by when staff have been alerted.
func (s *Service) ReconcilePurchase(ctx context.Context, id uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	now := database.GetTimestamp(s.Clock)
	var purchase Purchase
	isClaimed, err := payment.ClaimCheck(db, &purchase, id, now)
	if err != nil || !isClaimed {
		return err
	}
	if err := expirePurchases(db, purchase.UserID, purchase.CourseID); err != nil {
		return err
	}

	result, err := s.CheckPurchase(ctx, purchase)
	if err != nil {
		return err
	}
	if !result.IsFinal() && now.Sub(purchase.CreatedAt) < payment.ResolutionTimeout {
		return nil
	}
	return db.Model(&Purchase{ID: id}).Update("next_check_at", nil).Error
}

// CheckPurchase queries the provider now, and applies its answer. A reference that is not found
// stays unresolved: MTN gives the same answer to a misconfigured client.
func (s *Service) CheckPurchase(ctx context.Context, purchase Purchase) (payment.Result, error) {
	result, err := s.Gateway.GetChargeStatus(ctx, purchase.Network, purchase.Reference)
	if err != nil {
		return payment.Result{}, fmt.Errorf("query purchase %s: %w", purchase.Reference, err)
	}
	return result, s.applyResult(ctx, purchase.ID, result)
}
