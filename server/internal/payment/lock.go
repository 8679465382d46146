// The lock that orders every change to one user's money.

package payment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockUser locks the user's row until tx ends. Every transaction that changes the status of a
// user's purchase or transfer calls it first, which also orders it against account deletion.
func LockUser(tx *gorm.DB, userID uuid.UUID) (isDeleted bool, err error) {
	err = tx.Raw("SELECT deleted_at IS NOT NULL FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Scan(&isDeleted).Error
	if err != nil {
		return false, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return isDeleted, nil
}
