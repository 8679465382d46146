// The chunks of an upload. Each is one object, so any replica stores any chunk without a lock.

package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"ensigo/server/internal/account"
	"ensigo/server/internal/database"
)

// ChunkSizeBytes is the size of every chunk but the last.
const ChunkSizeBytes = 512 << 10

type uploadChunk struct {
	VideoID    uuid.UUID
	ChunkIndex int
}

// SaveChunk stores chunk index of an unfinished upload. Sending a chunk again replaces it.
func (s *Service) SaveChunk(ctx context.Context, actor account.Actor, id uuid.UUID, index int, body io.Reader) error {
	db := s.db.WithContext(ctx)
	video, err := findOwnVideo(db, actor, id)
	if err != nil {
		return err
	}
	if video.State != StateUploading {
		return ErrUploadClosed
	}
	data, err := readChunk(video, index, body)
	if err != nil {
		return err
	}
	if err := s.store.PutObject(ctx, buildChunkKey(id, index), bytes.NewReader(data)); err != nil {
		return err
	}
	err = db.Clauses(clause.OnConflict{DoNothing: true}).Create(&uploadChunk{VideoID: id, ChunkIndex: index}).Error
	if database.IsConstraintViolation(err, "upload_chunks_video_id_fkey") {
		// The cleanup task deleted the video during the transfer, so no later run would find this object.
		return errors.Join(ErrUploadClosed, s.store.DeleteObjects(ctx, buildSourcePrefix(id)))
	}
	return err
}

func countChunks(video Video) int {
	return int((video.SourceSizeBytes + ChunkSizeBytes - 1) / ChunkSizeBytes)
}

func readChunk(video Video, index int, body io.Reader) ([]byte, error) {
	if chunkCount := countChunks(video); index < 0 || index >= chunkCount {
		return nil, ErrChunkInvalid.WithMessage(fmt.Sprintf("index %d is not between 0 and %d", index, chunkCount-1))
	}
	expectedSize := int(min(ChunkSizeBytes, video.SourceSizeBytes-int64(index)*ChunkSizeBytes))
	// The extra byte reveals a body that is too long.
	data := make([]byte, expectedSize+1)
	actualSize, err := io.ReadFull(body, data)
	if err != nil && !errors.Is(err, io.EOF) && !errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, err
	}
	if actualSize != expectedSize {
		return nil, ErrChunkInvalid.WithMessage(fmt.Sprintf("chunk %d must have exactly %d bytes", index, expectedSize))
	}
	return data[:expectedSize], nil
}

// downloadSource concatenates the video's chunks into a new file at path.
func (s *Service) downloadSource(ctx context.Context, video Video, path string) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	for index := range countChunks(video) {
		if err := s.copyObject(ctx, file, buildChunkKey(video.ID, index)); err != nil {
			return errors.Join(err, file.Close())
		}
	}
	return file.Close()
}

// deleteSource deletes the rows last, because they are what makes the cleanup task retry.
func (s *Service) deleteSource(ctx context.Context, videoID uuid.UUID) error {
	if err := s.store.DeleteObjects(ctx, buildSourcePrefix(videoID)); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Delete(&uploadChunk{}, "video_id = ?", videoID).Error
}
