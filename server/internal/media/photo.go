// Photos: course thumbnails, farm photos and message attachments.

package media

import (
	"context"
	"crypto/rand"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
)

// PhotoPurpose is where a photo may be used. Only PurposeThumbnail is public.
type PhotoPurpose string

// The purposes of a photo.
const (
	PurposeThumbnail PhotoPurpose = "thumbnail"
	PurposeFarm      PhotoPurpose = "farm"
	PurposeMessage   PhotoPurpose = "message"
)

// Photo is a row of the photos table. Width and Height are those of the large variant.
type Photo struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	Purpose   PhotoPurpose
	ImageKey  string
	Width     int
	Height    int
	CreatedAt time.Time
}

// SavePhoto re-encodes and stores a photo under the client-generated id. If the actor has already
// saved that id for purpose, it returns the stored photo.
func (s *Service) SavePhoto(
	ctx context.Context, actor account.Actor, id uuid.UUID, purpose PhotoPurpose, body io.Reader,
) (Photo, error) {
	photo := Photo{ID: id, OwnerID: actor.UserID, Purpose: purpose, ImageKey: rand.Text()}
	data, err := readPhoto(body)
	if err != nil {
		return Photo{}, err
	}
	if saved, err := s.findSavedPhoto(ctx, photo); !errors.Is(err, gorm.ErrRecordNotFound) {
		return saved, err
	}
	images, err := s.encodePhoto(ctx, data, purpose)
	if err != nil {
		return Photo{}, err
	}
	photo.Width, photo.Height = images[0].size.X, images[0].size.Y

	err = s.insertPhoto(ctx, &photo, images)
	if database.IsConstraintViolation(err, "photos_pkey") {
		return s.findSavedPhoto(ctx, photo)
	}
	return photo, err
}

func readPhoto(body io.Reader) ([]byte, error) {
	data, err := io.ReadAll(io.LimitReader(body, MaxPhotoBytes+1))
	if len(data) > MaxPhotoBytes {
		return nil, ErrPhotoTooLarge
	}
	return data, err
}

func (s *Service) findSavedPhoto(ctx context.Context, requested Photo) (Photo, error) {
	var saved Photo
	if err := s.db.WithContext(ctx).Take(&saved, "id = ?", requested.ID).Error; err != nil {
		return Photo{}, err
	}
	if saved.OwnerID != requested.OwnerID || saved.Purpose != requested.Purpose {
		return Photo{}, apperror.ErrIDConflict
	}
	return saved, nil
}

func (s *Service) encodePhoto(ctx context.Context, data []byte, purpose PhotoPurpose) ([]encodedImage, error) {
	pixelCount, err := readPixelCount(data)
	if err != nil {
		return nil, err
	}
	if err := s.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer s.decodedPixels.Release(pixelCount)

	if purpose == PurposeThumbnail {
		return encodeVariants(data, thumbnailVariants)
	}
	return encodeVariants(data, photoVariants)
}

// insertPhoto outlives a dropped connection and removes its objects on failure, because the cleanup
// task cannot find an object that has no row.
func (s *Service) insertPhoto(ctx context.Context, photo *Photo, images []encodedImage) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), time.Minute)
	defer cancel()
	prefix := buildPhotoPrefix(*photo)
	if err := s.putImages(ctx, prefix, images); err != nil {
		return errors.Join(err, s.store.DeleteObjects(ctx, prefix))
	}
	if err := s.db.WithContext(ctx).Create(photo).Error; err != nil {
		return errors.Join(err, s.deleteUnrecordedImages(ctx, *photo))
	}
	return nil
}

// deleteUnrecordedImages checks for the row first, because an insert can commit and still report an error.
func (s *Service) deleteUnrecordedImages(ctx context.Context, photo Photo) error {
	err := s.db.WithContext(ctx).Take(&Photo{}, "image_key = ?", photo.ImageKey).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}
	return s.store.DeleteObjects(ctx, buildPhotoPrefix(photo))
}
