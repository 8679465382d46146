// The instructor's share of one sale.

package payout

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Earning is pending while PayoutID is nil, and then queued or paid like that payout.
type Earning struct {
	ID           uuid.UUID
	InstructorID uuid.UUID
	CourseID     uuid.UUID
	PurchaseID   uuid.UUID
	GrossUgx     int64
	ShareUgx     int64
	PayoutID     *uuid.UUID
	CreatedAt    time.Time
}

// Sale is a purchase that granted a course.
type Sale struct {
	InstructorID uuid.UUID
	CourseID     uuid.UUID
	PurchaseID   uuid.UUID
	GrossUgx     int64
}

// RecordEarning adds 75% of a sale, rounded down, to the instructor's pending balance.
func RecordEarning(tx *gorm.DB, sale Sale) error {
	earning := Earning{
		ID:           uuid.New(),
		InstructorID: sale.InstructorID,
		CourseID:     sale.CourseID,
		PurchaseID:   sale.PurchaseID,
		GrossUgx:     sale.GrossUgx,
		ShareUgx:     sale.GrossUgx * 3 / 4,
	}
	if err := tx.Create(&earning).Error; err != nil {
		return fmt.Errorf("record earning: %w", err)
	}
	return nil
}
