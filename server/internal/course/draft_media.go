// Checks that a draft references only its author's media.

package course

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/media"
)

// findThumbnailKey returns the key of the thumbnail photo of details, or nil if there is none.
func findThumbnailKey(tx *gorm.DB, authorID uuid.UUID, details Details) (*string, error) {
	if details.ThumbnailPhotoID == nil {
		return nil, nil
	}
	photoID := *details.ThumbnailPhotoID
	photos, err := media.RequireOwnPhotos(tx, "details.thumbnailPhotoId", authorID, media.PurposeThumbnail, photoID)
	if err != nil {
		return nil, err
	}
	return new(photos[photoID].ImageKey), nil
}

func checkVideos(tx *gorm.DB, authorID uuid.UUID, modules []ModuleDraft) error {
	var videoIDs []uuid.UUID
	for _, module := range modules {
		for _, lesson := range module.Lessons {
			if lesson.VideoID != nil {
				videoIDs = append(videoIDs, *lesson.VideoID)
			}
		}
	}
	_, err := media.RequireOwnVideos(tx, "modules", authorID, media.KindLesson, videoIDs...)
	return err
}
