// The life cycle of a resumable upload: creation, status, completion and cancellation.

package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apperror"
	"ensigo/server/internal/database"
)

// Limits of uploads.
const (
	MaxVideoBytes        = 2_000_000_000
	MaxUnfinishedUploads = 50
)

// UploadRequest declares a source video. ID is client-generated, and becomes the video's ID.
type UploadRequest struct {
	ID        uuid.UUID
	Kind      VideoKind
	SizeBytes int64
}

// Upload is a video with the progress of its transfer.
type Upload struct {
	Video               Video
	ChunkCount          int
	MissingChunkIndexes []int
}

// CreateUpload starts an upload, or returns the one that an earlier, identical request started.
func (s *Service) CreateUpload(ctx context.Context, actor account.Actor, request UploadRequest) (Upload, error) {
	if request.SizeBytes > MaxVideoBytes {
		return Upload{}, ErrVideoTooLarge
	}
	var video Video
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := requireApplication(tx, actor.UserID); err != nil {
			return err
		}
		if err := requireUploadQuota(tx, actor.UserID, request.ID); err != nil {
			return err
		}
		newVideo := Video{
			ID: request.ID, OwnerID: actor.UserID, Kind: request.Kind, State: StateUploading, SourceSizeBytes: request.SizeBytes,
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&newVideo).Error; err != nil {
			return err
		}
		return tx.Take(&video, "id = ?", request.ID).Error
	})
	if err != nil {
		return Upload{}, err
	}
	if video.OwnerID != actor.UserID || video.Kind != request.Kind || video.SourceSizeBytes != request.SizeBytes {
		return Upload{}, apperror.ErrIDConflict
	}
	return loadUpload(s.db.WithContext(ctx), video)
}

// GetUpload returns an upload of the actor.
func (s *Service) GetUpload(ctx context.Context, actor account.Actor, id uuid.UUID) (Upload, error) {
	video, err := findOwnVideo(s.db.WithContext(ctx), actor, id)
	if err != nil {
		return Upload{}, err
	}
	return loadUpload(s.db.WithContext(ctx), video)
}

// CompleteUpload queues the video for transcoding once every chunk has arrived. Repeating the call
// returns the video's current state.
func (s *Service) CompleteUpload(ctx context.Context, actor account.Actor, id uuid.UUID) (Video, error) {
	upload, err := s.GetUpload(ctx, actor, id)
	if err != nil {
		return Video{}, err
	}
	if missingCount := len(upload.MissingChunkIndexes); missingCount > 0 {
		return Video{}, ErrUploadIncomplete.WithMessage(
			fmt.Sprintf("%d of %d chunks are missing", missingCount, upload.ChunkCount),
		)
	}
	db := s.db.WithContext(ctx)
	result := selectOpenUpload(db, id).Update("state", StateProcessing)
	if result.Error != nil {
		return Video{}, result.Error
	}
	if result.RowsAffected > 0 {
		s.enqueuer.Enqueue(ctx, TaskTranscode, id)
	}
	return findOwnVideo(db, actor, id)
}

// CancelUpload fails an unfinished upload and deletes its chunks. It leaves any other video unchanged.
func (s *Service) CancelUpload(ctx context.Context, actor account.Actor, id uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := findOwnVideo(db, actor, id); err != nil {
		return err
	}
	if err := selectOpenUpload(db, id).Updates(buildFailure(FailureUploadCancelled)).Error; err != nil {
		return err
	}
	s.RequestCleanup(ctx)
	return nil
}

func findOwnVideo(db *gorm.DB, actor account.Actor, id uuid.UUID) (Video, error) {
	var video Video
	err := db.Take(&video, "id = ? AND owner_id = ?", id, actor.UserID).Error
	return video, database.MapNotFound(err)
}

func selectOpenUpload(db *gorm.DB, id uuid.UUID) *gorm.DB {
	return db.Model(&Video{}).Where("id = ? AND state = ?", id, StateUploading)
}

func requireApplication(tx *gorm.DB, userID uuid.UUID) error {
	var applicationCount int64
	if err := tx.Table("instructor_applications").Where("user_id = ?", userID).Count(&applicationCount).Error; err != nil {
		return err
	}
	if applicationCount == 0 {
		return ErrApplicationRequired
	}
	return nil
}

// requireUploadQuota does not count the upload id, so that a repeated request succeeds at the limit.
func requireUploadQuota(tx *gorm.DB, userID, id uuid.UUID) error {
	if err := database.LockKey(tx, "uploads:"+userID.String()); err != nil {
		return err
	}
	var uploadCount int64
	err := tx.Model(&Video{}).
		Where("owner_id = ? AND state = ? AND id <> ?", userID, StateUploading, id).
		Count(&uploadCount).
		Error
	if err != nil {
		return err
	}
	if uploadCount >= MaxUnfinishedUploads {
		return ErrUploadLimitReached
	}
	return nil
}

func loadUpload(db *gorm.DB, video Video) (Upload, error) {
	upload := Upload{Video: video, ChunkCount: countChunks(video), MissingChunkIndexes: []int{}}
	if video.State != StateUploading {
		return upload, nil
	}
	err := db.Raw(`
		SELECT generate_series(0, ?::integer - 1)
		EXCEPT SELECT chunk_index FROM upload_chunks WHERE video_id = ?
		ORDER BY 1`, upload.ChunkCount, video.ID).Scan(&upload.MissingChunkIndexes).Error
	return upload, err
}
