// Account changes that only an operator's command makes.

package account

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"ensigo/server/internal/database"
	"ensigo/server/internal/phone"
)

// Errors of the operator commands.
var (
	ErrUnknownPhone = errors.New("no account has this phone number")
	ErrPhoneInUse   = errors.New("another account has the new phone number; its owner can delete it in the app")
	ErrUserTeaches  = errors.New("an instructor or a pending applicant cannot be a reviewer")
	ErrNotReviewer  = errors.New("the account is not a reviewer")
)

// GrantReviewer makes the user of phoneInput a reviewer, and creates the user if there is none.
func (s *Service) GrantReviewer(ctx context.Context, phoneInput string) error {
	phoneNumber, err := phone.Parse("phone", phoneInput)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := upsertUser(tx, phoneNumber, "")
		if err != nil {
			return err
		}
		profile, err := findProfile(tx, user.ID)
		if err != nil {
			return err
		}
		if user.Role == RoleInstructor || (profile.ApplicationStatus != nil && *profile.ApplicationStatus != "rejected") {
			return ErrUserTeaches
		}
		return SetRole(tx, user.ID, RoleReviewer)
	})
}

// RevokeReviewer makes the reviewer of phoneInput a learner. Their sessions lose the role at once.
func (s *Service) RevokeReviewer(ctx context.Context, phoneInput string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUserByPhone(tx, "phone", phoneInput)
		if err != nil {
			return err
		}
		if user.Role != RoleReviewer {
			return ErrNotReviewer
		}
		return SetRole(tx, user.ID, RoleLearner)
	})
}

// ChangePhone moves an account to a new phone number, and ends its sessions.
func (s *Service) ChangePhone(ctx context.Context, oldInput, newInput string) error {
	newPhone, err := phone.Parse("newPhone", newInput)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUserByPhone(tx, "oldPhone", oldInput)
		if err != nil {
			return err
		}
		if err := endAccess(tx, user); err != nil {
			return err
		}
		err = tx.Model(&user).Update("phone", newPhone).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return ErrPhoneInUse
		}
		return err
	})
}

func lockUserByPhone(tx *gorm.DB, field, phoneInput string) (User, error) {
	phoneNumber, err := phone.Parse(field, phoneInput)
	if err != nil {
		return User{}, err
	}
	var user User
	err = tx.Clauses(database.ForUpdate).Take(&user, "phone = ?", phoneNumber).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUnknownPhone
	}
	return user, err
}
