// Push tokens. A token belongs to one session, and ends with it.

package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"ensigo/server/internal/database"
)

// SetPushToken attaches token to the session of actor. It takes the token from any other session,
// so that a phone which changes hands stops receiving the notifications of its earlier user.
func (s *Service) SetPushToken(ctx context.Context, actor Actor, token string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "push token "+token); err != nil {
			return err
		}
		if err := tx.Model(&session{}).Where("push_token = ?", token).Update("push_token", nil).Error; err != nil {
			return fmt.Errorf("detach push token: %w", err)
		}
		return tx.Model(&session{ID: actor.SessionID}).Update("push_token", token).Error
	})
}

// DeletePushToken detaches the push token of the session of actor.
func (s *Service) DeletePushToken(ctx context.Context, actor Actor) error {
	return s.DB.WithContext(ctx).Model(&session{ID: actor.SessionID}).Update("push_token", nil).Error
}
