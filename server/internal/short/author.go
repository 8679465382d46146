// What an author does with their own shorts.

package short

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
	"ensigo/server/internal/pagination"
	"ensigo/server/internal/usertext"
)

// ErrApplicationNotApproved refuses a short from a user who is not an instructor.
var ErrApplicationNotApproved = apperror.New(apperror.KindForbidden, "application_not_approved",
	"only a user with an approved application may post shorts")

// Request describes a new short. ID is client-generated, and the video's upload may be unfinished.
type Request struct {
	ID       uuid.UUID
	Title    string
	Category string
	VideoID  uuid.UUID
}

// CreateShort submits a short for review, or returns the one that an earlier request with this ID created.
func (s *Service) CreateShort(ctx context.Context, actor account.Actor, request Request) (Short, error) {
	if actor.Role != account.RoleInstructor {
		return Short{}, ErrApplicationNotApproved
	}
	title, err := usertext.RequireLine("title", request.Title, usertext.MaxTitleLength)
	if err != nil {
		return Short{}, err
	}

	var shorts []Short
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, actor.UserID); err != nil {
			return err
		}
		if _, err := media.RequireOwnVideos(tx, "videoId", actor.UserID, media.KindShort, request.VideoID); err != nil {
			return err
		}
		err := tx.Omit(clause.Associations).Clauses(clause.OnConflict{DoNothing: true}).Create(&Short{
			ID: request.ID, AuthorID: actor.UserID, VideoID: request.VideoID,
			Title: title, Category: request.Category, Status: StatusInReview,
		}).Error
		if err != nil {
			return err
		}
		return selectShorts(tx).Find(&shorts, "shorts.id = ?", request.ID).Error
	})
	switch {
	case err != nil:
		return Short{}, err
	case len(shorts) == 0:
		return Short{}, apperror.NewFieldError("videoId", "invalid", "the video belongs to another short")
	case shorts[0].VideoID != request.VideoID:
		return Short{}, apperror.ErrIDConflict
	default:
		return shorts[0], nil
	}
}

// ListAuthoredShorts returns the actor's shorts in every state, newest first.
func (s *Service) ListAuthoredShorts(
	ctx context.Context, actor account.Actor, request pagination.Request,
) (pagination.Page[Short], error) {
	query := selectShorts(s.DB.WithContext(ctx)).Where("shorts.author_id = ?", actor.UserID)
	order := pagination.TimeOrder{TimeColumn: "shorts.created_at", IDColumn: "shorts.id", Descending: true}
	return pagination.FindByTime(query, request, order, getCreationKey)
}

// DeleteShort deletes a short of the actor, with its video.
func (s *Service) DeleteShort(ctx context.Context, actor account.Actor, id uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var short Short
		if err := tx.Take(&short, "id = ? AND author_id = ?", id, actor.UserID).Error; err != nil {
			return database.MapNotFound(err)
		}
		if err := tx.Delete(&short).Error; err != nil {
			return err
		}
		return media.DiscardVideo(tx, short.VideoID)
	})
	if err == nil {
		s.Media.RequestCleanup(ctx)
	}
	return err
}

// DeleteUserData deletes a user's shorts and the record of what they watched. View counts stay.
func DeleteUserData(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("DELETE FROM short_views WHERE user_id = ?", userID).Error; err != nil {
		return err
	}
	return tx.Delete(&Short{}, "author_id = ?", userID).Error
}
