// The grouping of pending earnings into a payout. Callers hold payment.LockUser for the instructor.

package payout

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

// MinPayoutUgx is the smallest weekly payout.
const MinPayoutUgx = 5_000

// queueWeeklyPayout pays what was earned up to batchAt, if that reaches MinPayoutUgx.
func (s *Service) queueWeeklyPayout(tx *gorm.DB, instructorID uuid.UUID, batchAt time.Time) error {
	return s.queuePayout(tx, Transfer{UserID: instructorID, BatchAt: &batchAt}, batchAt, MinPayoutUgx)
}

// queueFinalPayout pays a deleted instructor's balance, whatever its size.
func (s *Service) queueFinalPayout(tx *gorm.DB, instructorID uuid.UUID, retryCount int) error {
	return s.queuePayout(tx, Transfer{UserID: instructorID, RetryCount: retryCount}, tx.NowFunc(), 1)
}

// queuePayout completes payout with the oldest earnings up to the cap. It does nothing while
// another payout of the instructor is queued; that one's success queues the next.
func (s *Service) queuePayout(tx *gorm.DB, payout Transfer, earnedUntil time.Time, minAmountUgx int64) error {
	var earnings []Earning
	err := tx.Where("instructor_id = ? AND payout_id IS NULL AND created_at <= ?", payout.UserID, earnedUntil).
		Where("NOT EXISTS (SELECT FROM transfers WHERE user_id = ? AND kind = 'payout' AND status = 'queued')", payout.UserID).
		Order("created_at, id").Find(&earnings).Error
	if err != nil {
		return fmt.Errorf("list pending earnings: %w", err)
	}

	var earningIDs []uuid.UUID
	for _, earning := range earnings {
		if payout.AmountUgx+earning.ShareUgx > s.MaxPayoutUgx {
			break
		}
		payout.AmountUgx += earning.ShareUgx
		earningIDs = append(earningIDs, earning.ID)
	}
	if payout.AmountUgx < minAmountUgx {
		return nil
	}

	payout.Kind = KindPayout
	if payout.Destination, err = getDestination(tx, payout.UserID); err != nil {
		return err
	}
	if err := queueTransfer(tx, &payout); err != nil {
		return err
	}
	return tx.Model(&Earning{}).Where("id = ANY(?)", pq.Array(earningIDs)).Update("payout_id", payout.ID).Error
}

func getDestination(tx *gorm.DB, instructorID uuid.UUID) (Destination, error) {
	var destination Destination
	err := tx.Raw(`
		SELECT momo_network AS network, momo_number FROM instructor_applications WHERE user_id = @id
		UNION ALL
		SELECT momo_network, momo_number FROM closed_accounts WHERE user_id = @id`,
		map[string]any{"id": instructorID}).Take(&destination).Error
	if err != nil {
		return Destination{}, fmt.Errorf("get payout number of instructor %s: %w", instructorID, err)
	}
	return destination, nil
}
