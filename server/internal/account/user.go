// The users table, and the operations that other domains run in their own transactions.

package account

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
)

const defaultLanguage = "en"

// User is a row of users. Name is empty and District is nil until profile setup.
type User struct {
	ID          uuid.UUID
	Phone       string
	Name        string
	District    *string
	Enterprises pq.StringArray `gorm:"type:text[]"`
	Role        Role
	Language    string
	CreatedAt   time.Time
}

// IsProfileComplete reports whether the user has finished profile setup.
func (u User) IsProfileComplete() bool {
	return u.Name != "" && u.District != nil
}

// FindUser returns the user id, or apperror.ErrUnauthenticated if the account is deleted.
func FindUser(db *gorm.DB, id uuid.UUID) (User, error) {
	var user User
	err := db.Take(&user, "id = ? AND deleted_at IS NULL", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.ErrUnauthenticated
	}
	return user, err
}

// LockUser is FindUser with a row lock, which orders the transaction against deletion and role changes.
func LockUser(tx *gorm.DB, id uuid.UUID) (User, error) {
	return FindUser(tx.Clauses(database.ForUpdate), id)
}

// SetRole changes the role of the user id.
func SetRole(tx *gorm.DB, id uuid.UUID, role Role) error {
	if err := tx.Model(&User{ID: id}).Update("role", role).Error; err != nil {
		return fmt.Errorf("set role %s: %w", role, err)
	}
	return nil
}

// EraseUser removes the profile, phone number, codes and sessions of user, and keeps an empty row.
func EraseUser(tx *gorm.DB, user User) error {
	if err := endAccess(tx, user); err != nil {
		return err
	}
	err := tx.Exec(`
		UPDATE users
		SET phone = NULL, name = DEFAULT, district = NULL, enterprises = DEFAULT, language = DEFAULT, deleted_at = ?
		WHERE id = ?`, tx.NowFunc(), user.ID).Error
	if err != nil {
		return fmt.Errorf("erase user: %w", err)
	}
	return nil
}

// endAccess deletes the sessions of user, and removes their phone from every code record.
func endAccess(tx *gorm.DB, user User) error {
	if err := tx.Delete(&session{}, "user_id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	// Deleting the rows would reset the IP and total limits on SMS.
	if err := tx.Model(&oneTimeCode{}).Where("phone = ?", user.Phone).Update("phone", nil).Error; err != nil {
		return fmt.Errorf("void codes: %w", err)
	}
	if err := tx.Delete(&codeAttempt{}, "phone = ?", user.Phone).Error; err != nil {
		return fmt.Errorf("delete code attempts: %w", err)
	}
	return nil
}

// upsertUser returns the locked user of phoneNumber, and creates a learner if there is none.
// An empty language keeps the stored one.
func upsertUser(tx *gorm.DB, phoneNumber, language string) (User, error) {
	var user User
	err := tx.Raw(`
		INSERT INTO users (id, phone, language, created_at)
		VALUES (@id, @phone, coalesce(nullif(@language, ''), @defaultLanguage), @now)
		ON CONFLICT (phone) DO UPDATE SET language = coalesce(nullif(@language, ''), users.language)
		RETURNING *`, map[string]any{
		"id": uuid.New(), "phone": phoneNumber, "language": language, "defaultLanguage": defaultLanguage, "now": tx.NowFunc(),
	}).Scan(&user).Error
	if err != nil {
		return User{}, fmt.Errorf("upsert user: %w", err)
	}
	return user, nil
}
