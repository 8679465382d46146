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
	return addToTotals(tx, earning)
}

// addToTotals locks the course's total and then the week's, until tx ends.
func addToTotals(tx *gorm.DB, earning Earning) error {
	err := tx.Exec(`
		INSERT INTO course_sales AS total (course_id, instructor_id, sale_count, gross_ugx, share_ugx) VALUES (?, ?, 1, ?, ?)
		ON CONFLICT (course_id) DO UPDATE SET sale_count = total.sale_count + 1,
			gross_ugx = total.gross_ugx + excluded.gross_ugx, share_ugx = total.share_ugx + excluded.share_ugx`,
		earning.CourseID, earning.InstructorID, earning.GrossUgx, earning.ShareUgx).Error
	if err != nil {
		return fmt.Errorf("add to course sales: %w", err)
	}
	err = tx.Exec(`
		INSERT INTO weekly_earnings AS total (instructor_id, start_date, share_ugx) VALUES (?, ?, ?)
		ON CONFLICT (instructor_id, start_date) DO UPDATE SET share_ugx = total.share_ugx + excluded.share_ugx`,
		earning.InstructorID, getWeekStart(earning.CreatedAt), earning.ShareUgx).Error
	if err != nil {
		return fmt.Errorf("add to weekly earnings: %w", err)
	}
	return nil
}
