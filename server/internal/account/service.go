// The service and its background cleanup.

package account

import (
	"context"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ensigo/server/internal/notification"
	"ensigo/server/internal/task"
)

// TaskCleanUp deletes expired sessions, codes and failure counts.
const TaskCleanUp task.Type = "account:clean-up"

const (
	cleanUpInterval = 10 * time.Minute
	// failureRetention is how long wrong entries count toward a lockout.
	failureRetention = 24 * time.Hour
)

// Service implements sign-in, sessions and profiles.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Notifications *notification.Service
	// Secret signs session tokens and keys the hashes of codes.
	Secret     []byte
	CodeLimits CodeLimits
}

// ListTasks returns the background work of the package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{task.NewSweep(TaskCleanUp, cleanUpInterval, s.deleteExpiredRows)}
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Delete(&session{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := db.Delete(&oneTimeCode{}, "created_at <= ?", now.Add(-codeLimitWindow)).Error; err != nil {
		return fmt.Errorf("delete old codes: %w", err)
	}
	if err := db.Delete(&codeAttempt{}, "updated_at <= ?", now.Add(-failureRetention)).Error; err != nil {
		return fmt.Errorf("delete old code attempts: %w", err)
	}
	return nil
}
