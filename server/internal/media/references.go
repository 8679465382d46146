// What other domains call, in their own transaction, when they add or drop a reference to media.

package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/apperror"
)

// forKeyShare keeps the cleanup task from deleting the selected rows until the transaction ends.
var forKeyShare = clause.Locking{Strength: "KEY SHARE"}

// RequireOwnVideos returns the videos with the given ids, in any state. Unless each is a video of
// kind that ownerID uploaded, the error names the request's field.
func RequireOwnVideos(
	tx *gorm.DB,
	field string,
	ownerID uuid.UUID,
	kind VideoKind,
	ids ...uuid.UUID,
) (map[uuid.UUID]Video, error) {
	query := tx.Where("owner_id = ? AND kind = ? AND NOT is_discarded", ownerID, kind)
	return requireRows(query, field, string(kind)+" video", ids, func(video Video) uuid.UUID { return video.ID })
}

// RequireOwnPhotos returns the photos with the given ids. Unless each is a photo for purpose that
// ownerID uploaded, the error names the request's field.
func RequireOwnPhotos(
	tx *gorm.DB, field string, ownerID uuid.UUID, purpose PhotoPurpose, ids ...uuid.UUID,
) (map[uuid.UUID]Photo, error) {
	query := tx.Where("owner_id = ? AND purpose = ?", ownerID, purpose)
	return requireRows(query, field, string(purpose)+" photo", ids, func(photo Photo) uuid.UUID { return photo.ID })
}

// DiscardVideo cancels the video's upload, and lets the next cleanup delete it if it is unreferenced.
func DiscardVideo(tx *gorm.DB, id uuid.UUID) error {
	if err := selectOpenUpload(tx, id).Updates(buildFailure(FailureUploadCancelled)).Error; err != nil {
		return err
	}
	return tx.Model(&Video{ID: id}).Update("is_discarded", true).Error
}

// DiscardPhotos lets the next cleanup delete the photos that idQuery selects, if they are unreferenced.
func DiscardPhotos(tx *gorm.DB, idQuery *gorm.DB) error {
	if err := tx.Model(&Photo{}).Where("id IN (?)", idQuery).Update("is_discarded", true).Error; err != nil {
		return fmt.Errorf("discard photos: %w", err)
	}
	return nil
}

func requireRows[Row any](
	query *gorm.DB, field, description string, ids []uuid.UUID, getID func(Row) uuid.UUID,
) (map[uuid.UUID]Row, error) {
	rowsByID := make(map[uuid.UUID]Row, len(ids))
	if len(ids) == 0 {
		return rowsByID, nil
	}
	var rows []Row
	if err := query.Clauses(forKeyShare).Find(&rows, "id IN ?", ids).Error; err != nil {
		return nil, err
	}
	for _, row := range rows {
		rowsByID[getID(row)] = row
	}
	for _, id := range ids {
		if _, isFound := rowsByID[id]; !isFound {
			return nil, apperror.NewFieldError(field, "invalid", fmt.Sprintf("%s is not a %s of the caller", id, description))
		}
	}
	return rowsByID, nil
}
