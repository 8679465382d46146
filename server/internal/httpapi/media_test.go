package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
)

func startServerWithAuthor(t *testing.T) (*apitest.Server, apitest.User) {
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateInstructor()
}

func uploadAndSignVideo(server *apitest.Server, author apitest.User, kind contract.VideoKind) contract.Playback {
	video := server.UploadVideo(author, kind, mediatest.GenerateVideo(server.T, 9))
	return apitest.Decode[contract.Playback](author.Get("/videos/"+video.ID.String()+"/playback"), http.StatusOK)
}

func TestUploadedVideoDecodesFromItsSignedURL(t *testing.T) {
	for kind, expected := range map[contract.VideoKind]contract.PlaybackFormat{"lesson": "hls", "short": "mp4"} {
		t.Run(string(kind), func(t *testing.T) {
			server, author := startServerWithAuthor(t)

			playback := uploadAndSignVideo(server, author, kind)

			require.Equal(t, expected, playback.Format)
			require.FileExists(t, mediatest.RunFFmpeg(t, "frame.png", "-i", playback.URL, "-ss", "8.5", "-frames:v", "1"))
		})
	}
}

func TestPlaylistIsGzipped(t *testing.T) {
	server, author := startServerWithAuthor(t)

	actual := mediatest.FetchURL(t, uploadAndSignVideo(server, author, "lesson").URL, http.Header{"Accept-Encoding": {"gzip"}})

	require.Equal(t, "application/vnd.apple.mpegurl", actual.Header.Get("Content-Type"))
	require.Equal(t, "gzip", actual.Header.Get("Content-Encoding"))
}

func TestPlaylistIsGzippedForARangeRequest(t *testing.T) {
	server, author := startServerWithAuthor(t)
	header := http.Header{"Accept-Encoding": {"gzip"}, "Range": {"bytes=0-"}}

	actual := mediatest.FetchURL(t, uploadAndSignVideo(server, author, "lesson").URL, header)

	require.Equal(t, "gzip", actual.Header.Get("Content-Encoding"))
}

func TestPlaylistAndSegmentURLsAreRefusedAfterOneHour(t *testing.T) {
	server, author := startServerWithAuthor(t)
	playlistURL := uploadAndSignVideo(server, author, "lesson").URL
	lines := strings.Fields(string(author.Get(playlistURL).Body))
	segmentURL := lines[len(lines)-2]
	author.Get(segmentURL).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Hour)

	author.Get(playlistURL).RequireError(http.StatusForbidden, "url_expired")
	author.Get(segmentURL).RequireStatus(http.StatusForbidden)
}

func TestUploadedSourceIsNeverServed(t *testing.T) {
	server, author := startServerWithAuthor(t)
	id := uuid.NewString()
	author.Post("/uploads", apitest.Object{"id": id, "kind": "lesson", "sizeBytes": 6}).RequireStatus(http.StatusCreated)
	author.Put("/uploads/"+id+"/chunks/0", []byte("source")).RequireStatus(http.StatusNoContent)

	author.Get(server.URL+"/media/uploads/"+id+"/0").RequireError(http.StatusForbidden, "url_invalid")
}

func TestFailedVideoReportsItsCause(t *testing.T) {
	server, author := startServerWithAuthor(t)

	actual := server.UploadVideo(author, "lesson", []byte("not a video"))

	expected := contract.Video{ID: actual.ID, MediaState: "failed", Failure: new(contract.VideoFailure("unreadable_input"))}
	require.Equal(t, expected, actual)
}

func TestCancelledUploadReportsItsCause(t *testing.T) {
	server, author := startServerWithAuthor(t)
	path := "/uploads/" + mediatest.CreateVideo(t, server.DB, author.ID, media.KindLesson, mediatest.SetUploading).ID.String()

	author.Delete(path).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[contract.Upload](author.Get(path), http.StatusOK)
	require.EqualValues(t, "upload_cancelled", *actual.Video.Failure)
}

func TestPosterIsServedToAnyone(t *testing.T) {
	server, author := startServerWithAuthor(t)
	video := server.UploadVideo(author, "short", mediatest.GenerateVideo(t, 1))

	actual := mediatest.FetchURL(t, video.Poster.SmallURL, nil)

	require.Equal(t, "image/jpeg", http.DetectContentType(actual.Body))
}

func TestMessagePhotoIsServedOnlyWithItsSignature(t *testing.T) {
	_, author := startServerWithAuthor(t)
	response := author.Put("/photos/"+uuid.NewString()+"?purpose=message", mediatest.GeneratePhoto(t))
	signedURL := apitest.Decode[contract.Photo](response, http.StatusOK).LargeURL
	unsignedURL, _, _ := strings.Cut(signedURL, "?")

	require.Equal(t, http.StatusOK, mediatest.FetchURL(t, signedURL, nil).StatusCode)
	require.Equal(t, http.StatusForbidden, mediatest.FetchURL(t, unsignedURL, nil).StatusCode)
}

func TestCleanupKeepsReferencedMedia(t *testing.T) {
	server, author := startServerWithAuthor(t)
	server.PublishShort(author, server.NewShortRequest(author))
	server.PublishCourse(author, func(draft *contract.CourseDraft) {
		draft.Details.ThumbnailPhotoID = new(mediatest.CreatePhoto(t, server.DB, author.ID, media.PurposeThumbnail).ID)
	})
	applicant, application := server.CreateLearner(), apitest.NewApplicationRequest()
	application.PhotoIds = []uuid.UUID{mediatest.CreatePhoto(t, server.DB, applicant.ID, media.PurposeFarm).ID}
	applicant.Put("/instructor/application", application).RequireStatus(http.StatusOK)
	server.Clock.Advance(media.RetentionPeriod)

	server.RunDueTasks(media.TaskCleanup)

	require.EqualValues(t, 3, server.DB.Find(&[]media.Video{}).RowsAffected)
	require.EqualValues(t, 2, server.DB.Find(&[]media.Photo{}).RowsAffected)
}

func TestInstructorsPhotoIsDeletedWithTheLearnersThread(t *testing.T) {
	server, author := startServerWithAuthor(t)
	course := server.PublishCourse(author)
	learner := server.CreateBuyer(course.ID)
	photo := mediatest.UploadPhoto(t, server.Media, server.GetActor(author), media.PurposeMessage)
	reply := contract.MessageRequest{ID: uuid.New(), PhotoID: &photo.ID}
	author.Post(apitest.GetThreadPath(learner.AskQuestion(course.ID))+"/messages", reply).RequireStatus(http.StatusCreated)

	learner.Delete("/me").RequireStatus(http.StatusNoContent)
	server.RunEnqueuedTasks()

	author.Get(server.Media.BuildPhotoURLs(photo).LargeURL).RequireStatus(http.StatusNotFound)
}
