// The farm photos of an application.

package instructor

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/media"
)

type applicationPhoto struct {
	ApplicationID uuid.UUID
	Position      int
	PhotoID       uuid.UUID
}

// FindPhotos returns the photos of each application, in the applicant's order.
func FindPhotos(tx *gorm.DB, applicationIDs ...uuid.UUID) (map[uuid.UUID][]media.Photo, error) {
	var rows []struct {
		media.Photo
		ApplicationID uuid.UUID
	}
	err := tx.Table("application_photos a").
		Select("p.*, a.application_id").
		Joins("JOIN photos p ON p.id = a.photo_id").
		Where("a.application_id IN ?", applicationIDs).
		Order("a.position").
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find application photos: %w", err)
	}
	photos := map[uuid.UUID][]media.Photo{}
	for _, row := range rows {
		photos[row.ApplicationID] = append(photos[row.ApplicationID], row.Photo)
	}
	return photos, nil
}

func replacePhotos(tx *gorm.DB, application Application, photoIDs []uuid.UUID) error {
	if _, err := media.RequireOwnPhotos(tx, "photoIds", application.UserID, media.PurposeFarm, photoIDs...); err != nil {
		return err
	}
	if err := tx.Delete(&applicationPhoto{}, "application_id = ?", application.ID).Error; err != nil {
		return fmt.Errorf("delete application photos: %w", err)
	}
	for position, photoID := range photoIDs {
		if err := tx.Create(&applicationPhoto{application.ID, position, photoID}).Error; err != nil {
			return fmt.Errorf("create application photo: %w", err)
		}
	}
	return nil
}
