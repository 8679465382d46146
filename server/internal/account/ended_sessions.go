// The bulk session check, for connections that outlive the request which authenticated them.

package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// FilterEndedSessions returns those of sessionIDs that have expired or been revoked.
func (s *Service) FilterEndedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var endedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		SELECT checked.id FROM unnest(?::uuid[]) AS checked (id)
		WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = checked.id AND sessions.expires_at > ?)`,
		pq.Array(sessionIDs), s.Clock.Now()).Pluck("id", &endedIDs).Error
	return endedIDs, err
}
