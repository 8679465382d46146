// The terms on which a course is sold, for the purchase flow.

package course

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/database"
)

// Offer describes the live revision of a course.
type Offer struct {
	InstructorID uuid.UUID
	Title        string
	PriceUgx     int64
	IsListed     bool
}

// GetOffer returns the offer of a course, listed or not.
// It returns apperror.ErrNotFound for a course that has never been published.
func GetOffer(tx *gorm.DB, courseID uuid.UUID) (Offer, error) {
	var offer Offer
	err := tx.Table("courses c").
		Select("c.instructor_id, r.title, r.price_ugx, c.unlisted_at IS NULL AS is_listed").
		Joins("JOIN course_revisions r ON r.id = c.live_revision_id").
		Where("c.id = ?", courseID).
		Take(&offer).Error
	return offer, database.MapNotFound(err)
}
