// Package mediatest builds media for tests: rows without objects, which cost one INSERT, and real
// uploads, which run the pipeline.
package mediatest

import (
	"crypto/rand"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/media"
)

// The rendition that CreateVideo describes.
const (
	VideoDurationSec = 100
	VideoSizeBytes   = 5_000_000
)

// CreateVideo inserts a ready video that has no objects. Each override edits the row first.
func CreateVideo(
	t testing.TB,
	db *gorm.DB,
	ownerID uuid.UUID,
	kind media.VideoKind,
	overrides ...func(*media.Video),
) media.Video {
	t.Helper()
	id := uuid.New()
	video := media.Video{
		ID: id, OwnerID: ownerID, Kind: kind, State: media.StateReady, SourceSizeBytes: 1,
		MediaKey: new("videos/" + id.String() + "/" + rand.Text()), PosterKey: new(rand.Text()),
		DurationSec: new(VideoDurationSec), SizeBytes: new(int64(VideoSizeBytes)),
	}
	for _, override := range overrides {
		override(&video)
	}
	require.NoError(t, db.Create(&video).Error)
	return video
}

// SetUploading is an override of CreateVideo for a video that is not ready.
func SetUploading(video *media.Video) {
	video.State = media.StateUploading
	video.MediaKey, video.PosterKey, video.DurationSec, video.SizeBytes = nil, nil, nil, nil
}

// CreatePhoto inserts a photo that has no objects.
func CreatePhoto(t testing.TB, db *gorm.DB, ownerID uuid.UUID, purpose media.PhotoPurpose) media.Photo {
	t.Helper()
	photo := media.Photo{ID: uuid.New(), OwnerID: ownerID, Purpose: purpose, ImageKey: rand.Text(), Width: 800, Height: 600}
	require.NoError(t, db.Create(&photo).Error)
	return photo
}
