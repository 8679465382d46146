// Builders of uploaded videos and of shorts.

package apitest

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/contract"
	"ensigo/server/internal/database"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/short"
)

// UploadVideo uploads and transcodes source as an applicant's app does, and returns the result.
func (s *Server) UploadVideo(user User, kind contract.VideoKind, source []byte) contract.Video {
	s.T.Helper()
	request := contract.UploadRequest{ID: uuid.New(), Kind: kind, SizeBytes: int64(len(source))}
	upload := Decode[contract.Upload](user.Post("/uploads", request), http.StatusCreated)
	path := "/uploads/" + request.ID.String()
	for index, chunk := range slices.Collect(slices.Chunk(source, upload.ChunkSizeBytes)) {
		user.Put(fmt.Sprintf("%s/chunks/%d", path, index), chunk).RequireStatus(http.StatusNoContent)
	}
	user.Post(path+"/completion", nil).RequireStatus(http.StatusOK)
	s.RunDueTasks(media.TaskTranscode)
	return Decode[contract.Upload](user.Get(path), http.StatusOK).Video
}

// NewShortRequest returns a valid request whose ready video has no objects.
func (s *Server) NewShortRequest(author User) contract.ShortRequest {
	s.T.Helper()
	video := mediatest.CreateVideo(s.T, s.DB, author.ID, media.KindShort)
	return contract.ShortRequest{
		ID:       uuid.New(),
		Title:    "Check the brooder",
		Category: contract.CategoryPoultry,
		VideoID:  video.ID,
	}
}

// SubmitShort creates a short in review.
func (u User) SubmitShort(request contract.ShortRequest) contract.AuthoredShort {
	return Decode[contract.AuthoredShort](u.Post("/instructor/shorts", request), http.StatusCreated)
}

// PublishShort creates and approves a short of an instructor.
func (s *Server) PublishShort(author User, request contract.ShortRequest) uuid.UUID {
	s.T.Helper()
	_, err := short.Approve(s.DB, author.SubmitShort(request).ID, request.VideoID, database.GetTimestamp(s.Clock))
	require.NoError(s.T, err)
	return request.ID
}
