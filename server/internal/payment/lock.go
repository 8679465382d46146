// The lock that orders every change to one user's money.

package payment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockUser locks the user's row until tx ends. Every transaction that settles a user's purchase or
// transfer takes this lock first, which also orders it against account deletion.
func LockUser(tx *gorm.DB, userID uuid.UUID) (isDeleted bool, err error) {
	return lockUserRow(tx, userID)
}

// LockWithUser locks the user of the purchase or transfer id, and then reads it into row.
func LockWithUser[Row any](tx *gorm.DB, row *Row, id uuid.UUID) (isUserDeleted bool, err error) {
	isUserDeleted, err = lockUserRow(tx, tx.Model(new(Row)).Select("user_id").Where("id = ?", id))
	if err != nil {
		return false, err
	}
	if err := tx.Take(row, "id = ?", id).Error; err != nil {
		return false, fmt.Errorf("get payment %s: %w", id, err)
	}
	return isUserDeleted, nil
}

// lockUserRow takes an ID, or a subquery that selects one.
func lockUserRow(tx *gorm.DB, userID any) (isDeleted bool, err error) {
	err = tx.Raw("SELECT deleted_at IS NOT NULL FROM users WHERE id = (?) FOR NO KEY UPDATE", userID).Scan(&isDeleted).Error
	if err != nil {
		return false, fmt.Errorf("lock user: %w", err)
	}
	return isDeleted, nil
}
