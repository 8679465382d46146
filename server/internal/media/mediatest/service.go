// Builds a media.Service on a temporary disk store, and uploads through it.

package mediatest

import (
	"bytes"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/adapter/disk"
	"ensigo/server/internal/adapter/ffmpeg"
	"ensigo/server/internal/media"
	"ensigo/server/internal/task/tasktest"
)

// NewOptions returns the options of a service whose URLs no server answers.
func NewOptions(t testing.TB, db *gorm.DB, clock clockwork.Clock) media.Options {
	const publicURL = "https://api.test"
	secret := []byte("test-secret")
	return media.Options{
		DB:            db,
		Clock:         clock,
		Enqueuer:      &tasktest.Queue{},
		Store:         disk.NewStore(disk.Options{Directory: t.TempDir(), BaseURL: publicURL, Secret: secret, Clock: clock}),
		Transcoder:    ffmpeg.Transcoder{},
		PublicURL:     publicURL,
		SigningSecret: secret,
		WorkDirectory: t.TempDir(),
	}
}

// UploadVideo completes an upload of source by an applicant. Service.TranscodeVideo makes it ready.
func UploadVideo(t testing.TB, service *media.Service, actor account.Actor, kind media.VideoKind, source []byte) uuid.UUID {
	t.Helper()
	request := media.UploadRequest{ID: uuid.New(), Kind: kind, SizeBytes: int64(len(source))}
	_, err := service.CreateUpload(t.Context(), actor, request)
	require.NoError(t, err)
	for index, chunk := range slices.Collect(slices.Chunk(source, media.ChunkSizeBytes)) {
		require.NoError(t, service.SaveChunk(t.Context(), actor, request.ID, index, bytes.NewReader(chunk)))
	}
	_, err = service.CompleteUpload(t.Context(), actor, request.ID)
	require.NoError(t, err)
	return request.ID
}

// UploadPhoto saves a small photo with its objects.
func UploadPhoto(t testing.TB, service *media.Service, actor account.Actor, purpose media.PhotoPurpose) media.Photo {
	t.Helper()
	photo, err := service.SavePhoto(t.Context(), actor, uuid.New(), purpose, bytes.NewReader(GeneratePhoto(t)))
	require.NoError(t, err)
	return photo
}
