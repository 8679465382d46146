// Reads and edits the caller's own profile.

package account

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"ensigo/server/internal/usertext"
)

// Profile is a user with the status of their instructor application, if they have one.
type Profile struct {
	User
	ApplicationStatus *string
}

// ProfileUpdate holds the properties to change; a nil one is kept.
type ProfileUpdate struct {
	Name        *string
	District    *string
	Enterprises []string
	Language    *string
}

// GetProfile returns the profile of actor.
func (s *Service) GetProfile(ctx context.Context, actor Actor) (Profile, error) {
	return findProfile(s.DB.WithContext(ctx), actor.UserID)
}

// UpdateProfile applies update to the profile of actor, and returns the result.
func (s *Service) UpdateProfile(ctx context.Context, actor Actor, update ProfileUpdate) (Profile, error) {
	columns := map[string]any{}
	if update.Name != nil {
		name, err := usertext.RequireLine("name", *update.Name, usertext.MaxNameLength)
		if err != nil {
			return Profile{}, err
		}
		columns["name"] = name
	}
	if update.District != nil {
		columns["district"] = *update.District
	}
	if update.Enterprises != nil {
		columns["enterprises"] = removeDuplicates(update.Enterprises)
	}
	if update.Language != nil {
		columns["language"] = *update.Language
	}

	db := s.DB.WithContext(ctx)
	if err := db.Model(&User{ID: actor.UserID}).Where("deleted_at IS NULL").Updates(columns).Error; err != nil {
		return Profile{}, fmt.Errorf("update profile: %w", err)
	}
	return findProfile(db, actor.UserID)
}

func findProfile(db *gorm.DB, userID uuid.UUID) (Profile, error) {
	var profile Profile
	err := db.Raw(`
		SELECT users.*, application.status AS application_status
		FROM users LEFT JOIN instructor_applications application ON application.user_id = users.id
		WHERE users.id = ?`, userID).Scan(&profile).Error
	if err != nil {
		return Profile{}, fmt.Errorf("find profile: %w", err)
	}
	return profile, nil
}

func removeDuplicates(values []string) pq.StringArray {
	result := pq.StringArray{}
	for _, value := range values {
		if !slices.Contains(result, value) {
			result = append(result, value)
		}
	}
	return result
}
