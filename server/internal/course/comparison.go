// A submitted revision beside the live one, as a reviewer reads them.

package course

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
)

// Comparison holds the revision in review and, unless the course is new, the live revision.
type Comparison struct {
	AuthorID         uuid.UUID
	AuthorName       string
	IsAuthorApproved bool
	Submitted        *Revision `gorm:"-"`
	Live             *Revision `gorm:"-"`
}

const comparisonAuthorQuery = `
	SELECT u.id AS author_id, u.name AS author_name, u.role = 'instructor' AS is_author_approved
	FROM courses c JOIN users u ON u.id = c.instructor_id
	WHERE c.id = ?`

// GetComparison returns apperror.ErrNotFound unless the course has a revision in review.
func (s *Service) GetComparison(ctx context.Context, actor account.Actor, courseID uuid.UUID) (Comparison, error) {
	if err := actor.RequireRole(account.RoleReviewer); err != nil {
		return Comparison{}, err
	}
	var comparison Comparison
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var revisions []*Revision
		if err := tx.Order("status = 'approved'").Find(&revisions, "course_id = ?", courseID).Error; err != nil {
			return fmt.Errorf("find revisions: %w", err)
		}
		if len(revisions) == 0 || revisions[0].Status != RevisionInReview {
			return apperror.ErrNotFound
		}
		if err := tx.Raw(comparisonAuthorQuery, courseID).Take(&comparison).Error; err != nil {
			return fmt.Errorf("find author: %w", err)
		}
		comparison.Submitted = revisions[0]
		if len(revisions) > 1 {
			comparison.Live = revisions[1]
		}
		return loadOutlines(tx, revisions...)
	}, snapshotOptions)
	return comparison, err
}
