// Reviewing shorts.

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/media"
	"ensigo/server/internal/media/mediatest"
	"ensigo/server/internal/notification"
)

func submitShortForReview(server *apitest.Server, author apitest.User, overrides ...func(*media.Video)) contract.ShortRequest {
	video := mediatest.CreateVideo(server.T, server.DB, author.ID, media.KindShort, overrides...)
	request := contract.ShortRequest{
		ID:       uuid.New(),
		Title:    "Candling eggs",
		Category: contract.CategoryPoultry,
		VideoID:  video.ID,
	}
	author.Post("/instructor/shorts", request).RequireStatus(http.StatusCreated)
	return request
}

func decideShort(reviewer apitest.User, shortID uuid.UUID, decision contract.DecisionRequest) apitest.Response {
	return reviewer.Post("/review/shorts/"+shortID.String()+"/decision", decision)
}

func TestApprovedShortMovesFromTheQueueToTheFeed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reviewer := server.CreateInstructor(), server.CreateReviewer()
	submitShortForReview(server, author)
	pending := apitest.Decode[contract.PendingShortPage](reviewer.Get("/review/shorts"), http.StatusOK).Items[0]

	decideShort(reviewer, pending.ID, newApproval(pending.SubmissionID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, apitest.Decode[contract.PendingShortPage](reviewer.Get("/review/shorts"), http.StatusOK).Items)
	assert.Len(t, apitest.Decode[contract.ShortPage](reviewer.Get("/shorts"), http.StatusOK).Items, 1)
	assert.Equal(t, []notification.Kind{notification.KindShortApproved}, listScheduledKinds(server, author))
}

func TestRejectedShortCannotBeDecidedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reviewer := server.CreateInstructor(), server.CreateReviewer()
	submitted := submitShortForReview(server, author)
	decideShort(reviewer, submitted.ID, newRejection(submitted.VideoID, "Not about farming.")).RequireStatus(http.StatusNoContent)

	decideShort(reviewer, submitted.ID, newApproval(submitted.VideoID)).
		RequireError(http.StatusConflict, contract.ErrorCodeStaleDecision)

	assert.Equal(t, []notification.Kind{notification.KindShortRejected}, listScheduledKinds(server, author))
}

func TestShortTakedownRemovesItFromTheFeedAndTellsTheAuthorWhy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reviewer := server.CreateInstructor(), server.CreateReviewer()
	submitted := submitShortForReview(server, author)
	decideShort(reviewer, submitted.ID, newApproval(submitted.VideoID)).RequireStatus(http.StatusNoContent)

	reviewer.Post("/review/shorts/"+submitted.ID.String()+"/takedown", contract.TakedownRequest{Reason: "Unsafe."}).
		RequireStatus(http.StatusNoContent)

	assert.Empty(t, apitest.Decode[contract.ShortPage](reviewer.Get("/shorts"), http.StatusOK).Items)
	assert.Equal(t, new("Unsafe."),
		apitest.Decode[contract.AuthoredShortPage](author.Get("/instructor/shorts"), http.StatusOK).Items[0].ReviewReason)
	assert.Contains(t, listScheduledKinds(server, author), notification.KindShortRemoved)
}
