// Ratings, and the totals that each course keeps of them.

package course

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
)

// RatingTotals sums the ratings of a course.
type RatingTotals struct {
	RatingCount int
	RatingSum   int
}

// All parts share a snapshot, so previous is the rating before this statement.
const setRatingStatement = `
	WITH previous AS (
		SELECT count(*) AS rating_count, coalesce(sum(stars), 0) AS stars
		FROM ratings WHERE user_id = @user AND course_id = @course
	), saved AS (
		INSERT INTO ratings (user_id, course_id, stars) VALUES (@user, @course, @stars)
		ON CONFLICT (user_id, course_id) DO UPDATE SET stars = excluded.stars
	), totals AS (
		UPDATE courses c
		SET rating_count = c.rating_count - previous.rating_count + 1, rating_sum = c.rating_sum - previous.stars + @stars
		FROM previous WHERE c.id = @course
		RETURNING c.rating_count, c.rating_sum
	)
	UPDATE catalog_entries SET rating_count = totals.rating_count, rating_sum = totals.rating_sum
	FROM totals WHERE course_id = @course`

// GetAverageRating returns the mean number of stars to two decimals. RatingCount must be positive.
func (t RatingTotals) GetAverageRating() float64 {
	return math.Round(100*float64(t.RatingSum)/float64(t.RatingCount)) / 100
}

// SetRating sets or changes the rating that actor, a buyer, gives a course.
func (s *Service) SetRating(ctx context.Context, actor account.Actor, courseID uuid.UUID, stars int) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockCourse(tx, courseID); err != nil {
			return err
		}
		err := tx.Exec(setRatingStatement, map[string]any{"user": actor.UserID, "course": courseID, "stars": stars}).Error
		if database.IsConstraintViolation(err, "ratings_user_id_course_id_fkey") {
			return ErrNotEntitled
		}
		if err != nil {
			return fmt.Errorf("set rating: %w", err)
		}
		return nil
	})
}
