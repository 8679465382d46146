// Who may see and play a published course.

package course

import (
	"github.com/google/uuid"

	"ensigo/server/internal/account"
)

// Access holds the facts that decide what one caller may do with a course.
type Access struct {
	InstructorID uuid.UUID
	IsListed     bool
	IsOwned      bool
}

// CanInspect reports whether actor is the author or a reviewer, who may play even a blocked lesson.
func (a Access) CanInspect(actor account.Actor) bool {
	return actor.UserID == a.InstructorID || actor.Role == account.RoleReviewer
}

// CanPlayAll reports whether actor may play more than the preview.
func (a Access) CanPlayAll(actor account.Actor) bool {
	return a.IsOwned || a.CanInspect(actor)
}

// CanView reports whether the course exists for actor.
func (a Access) CanView(actor account.Actor) bool {
	return a.IsListed || a.CanPlayAll(actor)
}
