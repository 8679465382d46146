// The public feed: listing, playback and view counts of approved shorts.

package short

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
	"ensigo/server/internal/pagination"
)

// ListFeed returns approved shorts, most recently published first.
func (s *Service) ListFeed(ctx context.Context, request pagination.Request) (pagination.Page[Short], error) {
	order := pagination.TimeOrder{TimeColumn: "shorts.published_at", IDColumn: "shorts.id", Descending: true}
	return pagination.FindByTime(s.selectApproved(ctx), request, order, func(short Short) pagination.TimeKey {
		return pagination.TimeKey{Time: *short.PublishedAt, ID: short.ID}
	})
}

// GetPlayback returns a signed URL for an approved short, to anyone.
func (s *Service) GetPlayback(ctx context.Context, id uuid.UUID) (media.Playback, error) {
	short, err := s.findApproved(ctx, id)
	if err != nil {
		return media.Playback{}, err
	}
	return s.Media.SignPlayback(ctx, short.Video)
}

// RecordView counts the actor once per short, so that looping and replaying add nothing.
func (s *Service) RecordView(ctx context.Context, actor account.Actor, id uuid.UUID) error {
	if _, err := s.findApproved(ctx, id); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Exec(`
		WITH first_view AS (
			INSERT INTO short_views (short_id, user_id)
			SELECT id, ? FROM shorts WHERE id = ? FOR KEY SHARE
			ON CONFLICT DO NOTHING RETURNING short_id
		)
		UPDATE shorts SET view_count = view_count + 1 FROM first_view WHERE id = first_view.short_id`,
		actor.UserID, id).Error
}

// selectApproved has a literal status so that a prepared statement uses the partial index.
func (s *Service) selectApproved(ctx context.Context) *gorm.DB {
	return selectShorts(s.DB.WithContext(ctx)).Where("shorts.status = 'approved'")
}

func (s *Service) findApproved(ctx context.Context, id uuid.UUID) (Short, error) {
	var short Short
	err := s.selectApproved(ctx).Take(&short, "shorts.id = ?", id).Error
	return short, database.MapNotFound(err)
}
