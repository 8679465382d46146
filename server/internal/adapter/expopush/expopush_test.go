package expopush_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/adapter/expopush"
	"ensigo/server/internal/notification"
)

type receivedRequest struct{ path, authorization, body string }

// startServer returns a Sender whose service answers one request with status and responseBody.
func startServer(t *testing.T, status int, responseBody string) (*expopush.Sender, <-chan receivedRequest) {
	requests := make(chan receivedRequest, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requests <- receivedRequest{request.URL.Path, request.Header.Get("Authorization"), string(body)}
		writer.WriteHeader(status)
		_, err = io.WriteString(writer, responseBody)
		assert.NoError(t, err)
	}))
	t.Cleanup(server.Close)
	return expopush.New(server.URL, "secret"), requests
}

func TestSendPushPostsAnArrayOfMessages(t *testing.T) {
	sender, requests := startServer(t, http.StatusOK, `{"data":[{"status":"ok","id":"t1"}]}`)
	data := notification.PushData{Target: "thread", ID: new(uuid.Max)}

	_, err := sender.SendPush(t.Context(), []string{"a"}, notification.Push{Title: "Title", Body: "Body", Data: data})

	require.NoError(t, err)
	actual := <-requests
	assert.Equal(t, "/--/api/v2/push/send", actual.path)
	assert.Equal(t, "Bearer secret", actual.authorization)
	assert.JSONEq(t, `[{"to":"a","title":"Title","body":"Body","sound":"default","priority":"high","channelId":"default",
		"data":{"target":"thread","id":"ffffffff-ffff-ffff-ffff-ffffffffffff"}}]`, actual.body)
}

func TestSendPushMapsEachTicket(t *testing.T) {
	sender, _ := startServer(t, http.StatusOK, `{"data":[
		{"status":"ok","id":"t1"},
		{"status":"error","message":"b is not registered","details":{"error":"DeviceNotRegistered"}},
		{"status":"error","message":"slow down","details":{"error":"MessageRateExceeded"}}]}`)

	actual, err := sender.SendPush(t.Context(), []string{"a", "b", "c"}, notification.Push{})

	require.NoError(t, err)
	assert.Equal(t, []notification.PushResult{
		{Status: notification.PushAccepted, TicketID: "t1"},
		{Status: notification.PushTokenInvalid},
		{Status: notification.PushFailed, ErrorCode: "MessageRateExceeded"},
	}, actual)
}

func TestSendPushNamesTheCauseOfAFailedRequest(t *testing.T) {
	for _, testCase := range []struct {
		status         int
		body, expected string
	}{
		{http.StatusTooManyRequests, `{"errors":[{"code":"TOO_MANY_REQUESTS","message":"wait"}]}`, "TOO_MANY_REQUESTS"},
		{http.StatusBadGateway, `<html>Bad gateway</html>`, "HTTP status 502"},
		{http.StatusOK, `{"data":[]}`, "0 tickets for 1 tokens"},
	} {
		sender, _ := startServer(t, testCase.status, testCase.body)

		_, err := sender.SendPush(t.Context(), []string{"a"}, notification.Push{})

		assert.ErrorContains(t, err, testCase.expected)
	}
}

func TestGetReceiptsOmitsATicketWithNoReceipt(t *testing.T) {
	sender, requests := startServer(t, http.StatusOK,
		`{"data":{"t1":{"status":"ok"},"t2":{"status":"error","details":{"error":"DeviceNotRegistered"}}}}`)

	actual, err := sender.GetReceipts(t.Context(), []string{"t1", "t2", "t3"})

	require.NoError(t, err)
	assert.Equal(t, receivedRequest{"/--/api/v2/push/getReceipts", "Bearer secret", `{"ids":["t1","t2","t3"]}`}, <-requests)
	assert.Equal(t, map[string]notification.PushResult{
		"t1": {Status: notification.PushAccepted},
		"t2": {Status: notification.PushTokenInvalid},
	}, actual)
}
