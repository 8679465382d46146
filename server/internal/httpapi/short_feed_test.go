package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/short"
)

func getShortsFeed(server *apitest.Server, query string) contract.ShortPage {
	return apitest.Decode[contract.ShortPage](server.NewAnonymousClient().Get("/shorts"+query), http.StatusOK)
}

func TestAnyoneListsAndPlaysAnApprovedShort(t *testing.T) {
	server, author := startServerWithAuthor(t)
	request := server.NewShortRequest(author)
	request.VideoID = server.UploadVideo(author, "short", mediatest.GenerateVideo(t, 2)).ID
	server.PublishShort(author, request)

	actual := getShortsFeed(server, "").Items[0]

	require.Equal(t, contract.Person{ID: author.ID, Name: apitest.InstructorName}, actual.Author)
	response := server.NewAnonymousClient().Get("/shorts/" + actual.ID.String() + "/playback")
	video := mediatest.FetchURL(t, apitest.Decode[contract.Playback](response, http.StatusOK).URL, nil)
	require.Len(t, video.Body, int(actual.SizeBytes))
}

func TestShortsFeedPagesFromTheNewest(t *testing.T) {
	server, author := startServerWithAuthor(t)
	var ids []uuid.UUID
	for range 3 {
		server.Clock.Advance(time.Minute)
		ids = append(ids, server.PublishShort(author, server.NewShortRequest(author)))
	}

	first := getShortsFeed(server, "?limit=2")
	second := getShortsFeed(server, "?limit=2&cursor="+*first.NextCursor)

	require.Equal(t, []uuid.UUID{ids[2], ids[1], ids[0]}, []uuid.UUID{first.Items[0].ID, first.Items[1].ID, second.Items[0].ID})
	require.Nil(t, second.NextCursor)
}

func TestShortsFeedRunsOneStatement(t *testing.T) {
	server, author := startServerWithAuthor(t)
	for range 3 {
		server.PublishShort(author, server.NewShortRequest(author))
	}

	require.Equal(t, 1, server.CountStatements(func() { getShortsFeed(server, "") }))
}

func TestUnapprovedShortsAreNeitherListedNorPlayable(t *testing.T) {
	server, author := startServerWithAuthor(t)
	pendingID := author.SubmitShort(server.NewShortRequest(author)).ID
	removed, err := short.TakeDown(server.DB, server.PublishShort(author, server.NewShortRequest(author)), "Unsafe advice")
	require.NoError(t, err)

	require.Empty(t, getShortsFeed(server, "").Items)
	for _, id := range []uuid.UUID{pendingID, removed.ID} {
		author.Get("/shorts/" + id.String() + "/playback").RequireStatus(http.StatusNotFound)
		author.Post("/shorts/"+id.String()+"/views", nil).RequireStatus(http.StatusNotFound)
	}
}

func TestConcurrentAndRepeatedViewsCountOncePerUser(t *testing.T) {
	server, author := startServerWithAuthor(t)
	path := "/shorts/" + server.PublishShort(author, server.NewShortRequest(author)).String() + "/views"
	first, second := server.CreateLearner(), server.CreateLearner()

	var requests sync.WaitGroup
	for _, viewer := range []apitest.User{first, first, first, second, second} {
		requests.Go(func() { assert.Equal(t, http.StatusNoContent, viewer.Post(path, nil).Status) })
	}
	requests.Wait()

	require.Equal(t, 2, getShortsFeed(server, "").Items[0].ViewCount)
}
