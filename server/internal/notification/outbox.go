// The outbox table, which domains write inside their own transactions.

package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Notification is an undelivered message. Delivery deletes the row.
type Notification struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Content
	AttemptCount  int
	NextAttemptAt time.Time
	CreatedAt     time.Time
}

// Schedule adds content for userID to the outbox. It is delivered within seconds if tx commits.
func Schedule(tx *gorm.DB, userID uuid.UUID, content Content) error {
	notification := Notification{ID: uuid.New(), UserID: userID, Content: content, NextAttemptAt: tx.NowFunc()}
	if err := tx.Create(&notification).Error; err != nil {
		return fmt.Errorf("schedule %s notification: %w", content.Kind, err)
	}
	return nil
}

// DeleteUserData removes the undelivered notifications of userID.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&Notification{}).Error; err != nil {
		return fmt.Errorf("delete notifications: %w", err)
	}
	return nil
}
