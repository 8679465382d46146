// Adding a course to the catalog and removing it.

package course

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
)

// UnlistCourse removes a course of actor from the catalog. Its buyers keep it.
func (s *Service) UnlistCourse(ctx context.Context, actor account.Actor, courseID uuid.UUID) (Authored, error) {
	return s.changeAuthored(ctx, actor, courseID, func(tx *gorm.DB, authored Authored) error {
		if authored.LiveRevisionID == nil {
			return ErrInvalidTransition.WithMessage("the course has never been published")
		}
		return removeFromCatalog(tx, courseID)
	})
}

// DeleteUserData unlists the courses of a deleted user, and deletes what was never published.
// Call it after instructor.DeleteUserData, which locks the application.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	var courses []Course
	if err := tx.Clauses(database.ForUpdate).Order("id").Find(&courses, "instructor_id = ?", userID).Error; err != nil {
		return fmt.Errorf("lock courses: %w", err)
	}
	for _, course := range courses {
		if err := removeFromCatalog(tx, course.ID); err != nil {
			return err
		}
		if err := updateCourse(tx, course.ID, map[string]any{"takedown_reason": nil}); err != nil {
			return err
		}
		if err := deleteOpenRevision(tx, course); err != nil {
			return err
		}
	}
	return nil
}

// removeFromCatalog also stops a revision that is already in review from relisting the course.
func removeFromCatalog(tx *gorm.DB, courseID uuid.UUID) error {
	if err := updateCourse(tx, courseID, map[string]any{"unlisted_at": tx.NowFunc()}); err != nil {
		return err
	}
	if err := tx.Model(&Revision{}).Where("course_id = ?", courseID).Update("is_relisting", false).Error; err != nil {
		return fmt.Errorf("cancel relisting: %w", err)
	}
	return syncCatalogEntry(tx, courseID)
}

// syncCatalogEntry makes the catalog and the search terms reflect the current state of a locked course.
func syncCatalogEntry(tx *gorm.DB, courseID uuid.UUID) error {
	for _, statement := range []string{
		`DELETE FROM catalog_entries WHERE course_id = ?`,
		`INSERT INTO catalog_entries SELECT * FROM listed_courses WHERE course_id = ?`,
		`INSERT INTO search_terms SELECT unnest(tsvector_to_array(search_vector)) FROM catalog_entries
		 WHERE course_id = ? ON CONFLICT DO NOTHING`,
	} {
		if err := tx.Exec(statement, courseID).Error; err != nil {
			return fmt.Errorf("sync catalog entry: %w", err)
		}
	}
	return nil
}
