// Package account implements phone sign-in, sessions and user profiles.
package account

import (
	"github.com/google/uuid"

	"ensigo/server/internal/apperror"
)

// Role is what a user may do besides learning.
type Role string

// The roles of a user.
const (
	RoleLearner    Role = "learner"
	RoleInstructor Role = "instructor"
	RoleReviewer   Role = "reviewer"
)

// Actor is the caller of a service method. Its zero value is an anonymous caller.
type Actor struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      Role
}

// IsAnonymous reports whether the caller sent no session token.
func (a Actor) IsAnonymous() bool {
	return a.UserID == uuid.Nil
}

// RequireRole returns apperror.ErrForbidden unless the caller has role.
func (a Actor) RequireRole(role Role) error {
	if a.Role != role {
		return apperror.ErrForbidden.WithMessage("the operation needs the role " + string(role))
	}
	return nil
}
