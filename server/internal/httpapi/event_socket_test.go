package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/question"
	"ensigo/server/internal/realtime"
)

// openSubscribedSocket also waits until replicaCount replicas have subscribed to Redis, which they do in the background.
func (f threadFixture) openSubscribedSocket(user apitest.User, replicaCount int64) apitest.Socket {
	channel := f.Config.RedisNamespace + ":events"
	require.Eventually(f.T, func() bool {
		return f.Redis.PubSubNumSub(f.T.Context(), channel).Val()[channel] == replicaCount
	}, time.Minute, 10*time.Millisecond)
	return user.OpenSocket()
}

func TestAnswerReachesALearnerOnAnotherAPIInstance(t *testing.T) {
	f := newThreadFixture(t)
	learnerOnReplica := f.learner
	learnerOnReplica.BaseURL = f.StartReplica()
	socket := f.openSubscribedSocket(learnerOnReplica, 2)
	thread := f.askQuestion()
	socket.ReadEvent()

	answer := f.instructor.SendMessage(thread, "Yes.")

	assert.Equal(t, contract.RealtimeEvent{Type: "message.new", ThreadID: &thread.ID, MessageID: &answer.ID}, socket.ReadEvent())
	assert.Equal(t, contract.RealtimeEvent{Type: "thread.answered", ThreadID: &thread.ID}, socket.ReadEvent())
}

func TestAnotherBuyerGetsNoEventOfAThread(t *testing.T) {
	f := newThreadFixture(t)
	otherBuyer := f.CreateBuyer(f.course.ID)
	socket := f.openSubscribedSocket(otherBuyer, 1)
	f.instructor.SendMessage(f.askQuestion(), "Yes.")

	ownThread := otherBuyer.AskQuestion(f.course.ID)

	// Events keep their order, so one of the first thread would have arrived before this one.
	assert.Equal(t, &ownThread.ID, socket.ReadEvent().ThreadID)
}

func TestFirstEventOfAReviewerIsThatTheThreadIsOverdue(t *testing.T) {
	f := newThreadFixture(t)
	socket := f.openSubscribedSocket(f.CreateReviewer(), 1)
	thread := f.askQuestion()

	f.Clock.Advance(48 * time.Hour)
	f.RunDueTasks(question.TaskFlagOverdue)

	assert.Equal(t, contract.RealtimeEvent{Type: "thread.due", ThreadID: &thread.ID}, socket.ReadEvent())
}

func TestSocketWithAnInvalidTokenIsClosed(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).NewAnonymousClient().DialSocket()

	require.NoError(t, socket.WriteJSON(apitest.Object{"token": "invalid"}))

	socket.RequireClose(realtime.CloseSessionEnded)
}

func TestSigningOutClosesOnlyTheSocketOfThatSession(t *testing.T) {
	f := newThreadFixture(t)
	learnerSocket, instructorSocket := f.learner.OpenSocket(), f.openSubscribedSocket(f.instructor, 1)
	otherBuyer := f.CreateBuyer(f.course.ID)

	f.learner.Delete("/auth/sessions/current").RequireStatus(http.StatusNoContent)

	learnerSocket.RequireClose(realtime.CloseSessionEnded)
	assert.Equal(t, new(otherBuyer.AskQuestion(f.course.ID).ID), instructorSocket.ReadEvent().ThreadID)
}

func TestSocketIsClosedWhenItsSessionExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.CreateLearner().OpenSocket()

	server.Clock.Advance(91 * 24 * time.Hour)

	socket.RequireClose(realtime.CloseSessionEnded)
}

func TestFrameOverTheReadLimitClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := apitest.NewServer(t).NewAnonymousClient().DialSocket()

	require.NoError(t, socket.WriteJSON(apitest.Object{"token": strings.Repeat("a", 3000)}))

	socket.RequireClose(websocket.CloseMessageTooBig)
}

func TestNinthSocketOfAUserClosesTheOldest(t *testing.T) {
	t.Parallel()
	learner := apitest.NewServer(t).CreateLearner()
	oldest := learner.OpenSocket()

	for range 8 {
		learner.OpenSocket()
	}

	oldest.RequireClose(websocket.CloseTryAgainLater)
}

func TestPlainRequestToTheEventSocketIsMalformed(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewAnonymousClient().Get("/events").
		RequireError(http.StatusBadRequest, contract.ErrorCodeMalformedRequest)
}
