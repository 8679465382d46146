// Entitlements: the permanent record that a user owns a course.

package playback

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Entitlement gives a user access to every lesson of a course.
type Entitlement struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	CourseID   uuid.UUID `gorm:"primaryKey"`
	PurchaseID uuid.UUID
	GrantedAt  time.Time
}

// HasEntitlement reports whether the user owns the course.
func HasEntitlement(tx *gorm.DB, userID, courseID uuid.UUID) (bool, error) {
	var rowCount int64
	err := tx.Model(&Entitlement{}).Where("user_id = ? AND course_id = ?", userID, courseID).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("find entitlement: %w", err)
	}
	return rowCount > 0, nil
}

// GrantEntitlement stores entitlement, and reports false if the user already owns the course.
// Of several concurrent calls for one user and course, exactly one reports true.
func GrantEntitlement(tx *gorm.DB, entitlement Entitlement) (isNew bool, err error) {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&entitlement)
	if result.Error != nil {
		return false, fmt.Errorf("create entitlement: %w", result.Error)
	}
	return result.RowsAffected == 1, nil
}
