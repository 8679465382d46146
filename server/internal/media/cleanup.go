// The cleanup task: expires unfinished uploads, and deletes sources and unreferenced media.

package media

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// RetentionPeriod is how long an upload may stay unfinished, and how old unreferenced media must be
// before it is deleted. It does not apply to discarded media, or to a deleted user's.
const RetentionPeriod = 7 * 24 * time.Hour

// A table that gains a reference to media must be added to these conditions. Until it is, its
// foreign key makes the deletion fail.
const (
	ownerIsDeleted = `EXISTS (SELECT FROM users WHERE users.id = owner_id AND users.deleted_at IS NOT NULL)`

	videoIsExpired = `state IN ('ready', 'failed') AND (is_discarded OR updated_at <= ? OR ` + ownerIsDeleted + `)
		AND NOT EXISTS (SELECT FROM revision_lessons WHERE video_id = videos.id)
		AND NOT EXISTS (SELECT FROM shorts WHERE video_id = videos.id)`

	photoIsExpired = `(is_discarded OR created_at <= ? OR ` + ownerIsDeleted + `)
		AND NOT EXISTS (SELECT FROM course_revisions WHERE thumbnail_photo_id = photos.id)
		AND NOT EXISTS (SELECT FROM application_photos WHERE photo_id = photos.id)
		AND NOT EXISTS (SELECT FROM messages WHERE photo_id = photos.id)`
)

// RequestCleanup runs the cleanup task now. Call it after committing the deletion of a user or of a reference.
func (s *Service) RequestCleanup(ctx context.Context) {
	s.enqueuer.Enqueue(ctx, TaskCleanup, uuid.Nil)
}

// DeleteExpiredMedia is the cleanup task. A failure on one item does not stop the others.
func (s *Service) DeleteExpiredMedia(ctx context.Context) error {
	s.RemoveAbandonedWorkDirectories(ctx)
	db := s.db.WithContext(ctx)
	cutoff := s.clock.Now().Add(-RetentionPeriod)
	return errors.Join(
		expireUploads(db, cutoff),
		s.deleteFinishedSources(ctx),
		deleteExpiredRows(db, photoIsExpired, cutoff, func(photo Photo) error {
			return s.store.DeleteObjects(ctx, buildPhotoPrefix(photo))
		}),
		deleteExpiredRows(db, videoIsExpired, cutoff, func(video Video) error {
			return s.deleteVideoObjects(ctx, video)
		}),
	)
}

func expireUploads(db *gorm.DB, cutoff time.Time) error {
	return db.Model(&Video{}).Where("state = ? AND (created_at <= ? OR "+ownerIsDeleted+")", StateUploading, cutoff).
		Updates(buildFailure(FailureUploadExpired)).Error
}

func (s *Service) deleteFinishedSources(ctx context.Context) error {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Model(&Video{}).
		Where("state IN ? AND id IN (SELECT video_id FROM upload_chunks)", []State{StateReady, StateFailed}).
		Pluck("id", &ids).Error
	for _, id := range ids {
		err = errors.Join(err, s.deleteSource(ctx, id))
	}
	return err
}

// deleteExpiredRows commits a row's deletion only after deleteObjects succeeds, so that a store
// failure leaves the row for the next run.
func deleteExpiredRows[Row any](db *gorm.DB, condition string, cutoff time.Time, deleteObjects func(Row) error) error {
	var ids []uuid.UUID
	err := db.Model(new(Row)).Where(condition, cutoff).Pluck("id", &ids).Error
	for _, id := range ids {
		err = errors.Join(err, db.Transaction(func(tx *gorm.DB) error {
			var row Row
			result := tx.Clauses(clause.Returning{}).Where("id = ?", id).Where(condition, cutoff).Delete(&row)
			if result.Error != nil || result.RowsAffected == 0 {
				return result.Error
			}
			return deleteObjects(row)
		}))
	}
	return err
}

func (s *Service) deleteVideoObjects(ctx context.Context, video Video) error {
	err := errors.Join(
		s.store.DeleteObjects(ctx, buildSourcePrefix(video.ID)),
		s.store.DeleteObjects(ctx, buildRenditionsPrefix(video.ID)),
	)
	if video.PosterKey == nil {
		return err
	}
	return errors.Join(err, s.store.DeleteObjects(ctx, buildThumbnailPrefix(*video.PosterKey)))
}
