package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
	"ensigo/server/internal/database"
	"ensigo/server/internal/database/databasetest"
)

func TestUnchangedReadIsNotModified(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()
	etag := user.Get("/me").Header.Get("ETag")

	response := user.WithHeader("If-None-Match", etag).Get("/me")

	response.RequireStatus(http.StatusNotModified)
	assert.Empty(t, response.Body)
}

func TestChangedReadIsSentAgain(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()
	etag := user.Get("/me").Header.Get("ETag")

	updateProfile(user, apitest.Object{"name": "Grace Auma"})

	user.WithHeader("If-None-Match", etag).Get("/me").RequireStatus(http.StatusOK)
}

func TestOnlyReadsThatNeedNoSessionMayBeStored(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()

	assert.Equal(t, "private, no-cache", user.Get("/config").Header.Get("Cache-Control"))
	assert.Equal(t, "no-store", user.Get("/me").Header.Get("Cache-Control"))
}

func TestJSONIsGzippedOnRequest(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()
	updateProfile(user, apitest.Object{"name": strings.Repeat("ŋ", 80)})

	reader, err := gzip.NewReader(bytes.NewReader(user.WithHeader("Accept-Encoding", "gzip").Get("/me").Body))

	require.NoError(t, err)
	actual, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, user.Get("/me").Body, actual)
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Settings{"DATABASE_URL": databasetest.CreateDatabase(t)})
	user := server.CreateLearner()
	require.NoError(t, server.DB.Exec("ALTER TABLE sessions RENAME TO renamed_sessions").Error)

	actual := user.Get("/me").RequireError(http.StatusInternalServerError, contract.ErrorCodeInternal)

	assert.NotContains(t, actual.Message, "sessions")
}

func TestPanicInAHandlerIsAnInternalError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Notifications.Sms = nil

	requestSignInCode(server.NewAnonymousClient(), signInPhone).
		RequireError(http.StatusInternalServerError, contract.ErrorCodeInternal)
}

func TestServerWithoutPostgreSQLIsLiveAndNotReady(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	client.Get(server.URL + "/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(server.DB))

	client.Get(server.URL + "/healthz").RequireStatus(http.StatusOK)
	client.Get(server.URL+"/readyz").RequireError(http.StatusServiceUnavailable, contract.ErrorCodeServiceUnavailable)
}

func TestHealthChecksAnswerAHeadRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, path := range []string{"/healthz", "/readyz"} {
		server.NewAnonymousClient().Send(http.MethodHead, server.URL+path, nil).RequireStatus(http.StatusOK)
	}
}
