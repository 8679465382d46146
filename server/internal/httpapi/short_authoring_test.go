package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/short"
)

func listAuthoredShorts(author apitest.User) []contract.AuthoredShort {
	return apitest.Decode[contract.AuthoredShortPage](author.Get("/instructor/shorts"), http.StatusOK).Items
}

func TestRepeatedShortRequestCreatesOneShort(t *testing.T) {
	server, author := startServerWithAuthor(t)
	request := server.NewShortRequest(author)
	expected := author.SubmitShort(request)

	require.Equal(t, expected, author.SubmitShort(request))
	require.Equal(t, []contract.AuthoredShort{expected}, listAuthoredShorts(author))
}

func TestPendingApplicantCannotPostAShort(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateApplicant()
	request := server.NewShortRequest(applicant)

	applicant.Post("/instructor/shorts", request).RequireError(http.StatusForbidden, "application_not_approved")
}

func TestShortNeedsAnUnusedShortVideoOfItsAuthor(t *testing.T) {
	server, author := startServerWithAuthor(t)
	request := server.NewShortRequest(author)

	for _, videoID := range []uuid.UUID{
		author.SubmitShort(server.NewShortRequest(author)).Video.ID,
		mediatest.CreateVideo(t, server.DB, author.ID, media.KindLesson).ID,
		mediatest.CreateVideo(t, server.DB, server.CreateLearner().ID, media.KindShort).ID,
	} {
		request.VideoID = videoID

		author.Post("/instructor/shorts", request).RequireFieldError("videoId", "invalid")
	}
}

func TestShortIDOfAnotherVideoIsAConflict(t *testing.T) {
	server, author := startServerWithAuthor(t)
	request := server.NewShortRequest(author)
	request.ID = author.SubmitShort(server.NewShortRequest(author)).ID

	author.Post("/instructor/shorts", request).RequireError(http.StatusConflict, "id_conflict")
}

func TestShortWithAnUnfinishedVideoCannotBeApproved(t *testing.T) {
	server, author := startServerWithAuthor(t)
	request := server.NewShortRequest(author)
	request.VideoID = mediatest.CreateVideo(t, server.DB, author.ID, media.KindShort, mediatest.SetUploading).ID
	author.SubmitShort(request)

	_, err := short.Approve(server.DB, request.ID, request.VideoID, server.Clock.Now())

	require.ErrorIs(t, err, media.ErrVideoNotReady)
}

func TestAuthorSeesWhyAShortWasRejected(t *testing.T) {
	server, author := startServerWithAuthor(t)
	submitted := author.SubmitShort(server.NewShortRequest(author))
	_, err := short.Reject(server.DB, submitted.ID, submitted.Video.ID, "The sound is missing")
	require.NoError(t, err)

	actual := listAuthoredShorts(author)[0]

	require.EqualValues(t, "rejected", actual.Status)
	require.Equal(t, new("The sound is missing"), actual.ReviewReason)
}

func TestDeletingAShortDeletesItsVideo(t *testing.T) {
	server, author := startServerWithAuthor(t)
	video := server.UploadVideo(author, "short", mediatest.GenerateVideo(t, 1))
	request := server.NewShortRequest(author)
	request.VideoID = video.ID

	author.Delete("/instructor/shorts/" + server.PublishShort(author, request).String()).RequireStatus(http.StatusNoContent)
	server.RunEnqueuedTasks()

	require.Empty(t, listAuthoredShorts(author))
	author.Get(video.Poster.LargeURL).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheAuthorDeletesAShort(t *testing.T) {
	server, author := startServerWithAuthor(t)
	id := server.PublishShort(author, server.NewShortRequest(author))

	server.CreateLearner().Delete("/instructor/shorts/" + id.String()).RequireStatus(http.StatusNotFound)
}
