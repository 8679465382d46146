// Package short implements the free clips that instructors post and anyone watches.
package short

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/media"
	"ensigo/server/internal/pagination"
)

// Status is a short's review state.
type Status string

// The states of a short. A takedown moves it from StatusApproved to StatusRejected.
const (
	StatusInReview Status = "in_review"
	StatusApproved Status = "approved"
	StatusRejected Status = "rejected"
)

// Short is a row of the shorts table. Lists and Service.CreateShort also load Author and Video.
type Short struct {
	ID           uuid.UUID
	AuthorID     uuid.UUID
	VideoID      uuid.UUID
	Title        string
	Category     string
	Status       Status
	ReviewReason *string
	ViewCount    int
	CreatedAt    time.Time
	PublishedAt  *time.Time

	Author Author
	Video  media.Video
}

// Author is the public part of a user.
type Author struct {
	ID   uuid.UUID
	Name string
}

// TableName implements gorm's schema.Tabler.
func (Author) TableName() string {
	return "users"
}

// Service implements the shorts domain.
type Service struct {
	DB    *gorm.DB
	Media *media.Service
}

// selectShorts joins Author and Video. Their columns are "Author".x and "Video".x.
func selectShorts(db *gorm.DB) *gorm.DB {
	return db.Model(&Short{}).InnerJoins("Author").InnerJoins("Video")
}

func getCreationKey(short Short) pagination.TimeKey {
	return pagination.TimeKey{Time: short.CreatedAt, ID: short.ID}
}
