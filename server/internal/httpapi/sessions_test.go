package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

const sessionPushToken = "ExponentPushToken[session-test]"

func listPushTokenOwners(server *apitest.Server) []uuid.UUID {
	var userIDs []uuid.UUID
	require.NoError(server.T,
		server.DB.Table("sessions").Where("push_token = ?", sessionPushToken).Pluck("user_id", &userIDs).Error)
	return userIDs
}

func attachPushToken(user apitest.User) {
	user.Put("/auth/sessions/current/push-token", contract.PushTokenRequest{Token: sessionPushToken}).
		RequireStatus(http.StatusNoContent)
}

func TestSessionLastsNinetyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateLearner()

	server.Clock.Advance(90*24*time.Hour - time.Second)
	user.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	user.Get("/me").RequireError(http.StatusUnauthorized, contract.ErrorCodeUnauthenticated)
}

func TestSignOutEndsOnlyTheCurrentSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.SignIn(signInPhone), server.SignIn(signInPhone)

	first.Delete("/auth/sessions/current").RequireStatus(http.StatusNoContent)

	first.Get("/me").RequireError(http.StatusUnauthorized, contract.ErrorCodeUnauthenticated)
	second.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenThatTheServerDidNotSignIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateLearner()
	claims := jwt.RegisteredClaims{
		ID: server.GetActor(user).SessionID.String(), ExpiresAt: jwt.NewNumericDate(apitest.StartTime.Add(time.Hour)),
	}

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		user.Token = token
		user.Get("/me").RequireError(http.StatusUnauthorized, contract.ErrorCodeUnauthenticated)
	}
}

func TestEndedSessionIsRefusedWhereATokenIsOptional(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()
	user.Delete("/auth/sessions/current")

	user.Get("/courses").RequireError(http.StatusUnauthorized, contract.ErrorCodeUnauthenticated)
}

func TestEndedSessionDoesNotBlockAPublicOperation(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateLearner()
	user.Delete("/auth/sessions/current")

	requestSignInCode(user.Client, user.Phone).RequireStatus(http.StatusAccepted)
}

func TestPushTokenMovesToTheLatestSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	attachPushToken(server.CreateLearner())
	latest := server.CreateLearner()

	attachPushToken(latest)

	assert.Equal(t, []uuid.UUID{latest.ID}, listPushTokenOwners(server))
}

func TestPushTokenEndsWithItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateLearner()
	attachPushToken(user)

	user.Delete("/auth/sessions/current").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listPushTokenOwners(server))
}

func TestPushTokenIsRemovedOnRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateLearner()
	attachPushToken(user)

	user.Delete("/auth/sessions/current/push-token").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listPushTokenOwners(server))
}

func TestCleanupDeletesOnlyExpiredAccountRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(signInPhone)
	server.RequestCode(signInPhone)
	enterWrongCodes(server, 1)
	server.Clock.Advance(90 * 24 * time.Hour)
	server.CreateLearner()

	server.RunDueTasks(account.TaskCleanUp)

	for table, expected := range map[string]int64{"sessions": 1, "one_time_codes": 1, "code_attempts": 0} {
		var actual int64
		require.NoError(t, server.DB.Table(table).Count(&actual).Error)
		assert.Equal(t, expected, actual, table)
	}
}
