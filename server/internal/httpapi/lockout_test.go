package httpapi_test

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ensigo/server/dev/fake"
	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

// enterWrongCodes returns the last response.
func enterWrongCodes(server *apitest.Server, entryCount int) apitest.Response {
	var response apitest.Response
	for range entryCount {
		response = submitCode(server, findWrongCode(server))
	}
	return response
}

func findWrongCode(server *apitest.Server) string {
	for candidate := 100000; ; candidate++ {
		code := strconv.Itoa(candidate)
		isSent := func(sms fake.Sms) bool { return strings.Contains(sms.Text, code) }
		if !slices.ContainsFunc(server.StandIns.Sms.ListMessages(signInPhone), isSent) {
			return code
		}
	}
}

func TestWrongCodeReportsTheRemainingAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(signInPhone)

	actual := enterWrongCodes(server, 2).RequireError(http.StatusUnprocessableEntity, contract.ErrorCodeWrongCode)

	assert.Equal(t, new(3), actual.RemainingAttempts)
}

func TestFifthWrongCodeLocksOutTheRightCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(signInPhone)
	enterWrongCodes(server, 5).RequireError(http.StatusTooManyRequests, contract.ErrorCodePhoneLocked)
	server.Clock.Advance(time.Minute)

	response := submitCode(server, code)

	assert.Equal(t, new(540), response.RequireError(http.StatusTooManyRequests, contract.ErrorCodePhoneLocked).RetryAfterSec)
	assert.Equal(t, "540", response.Header.Get("Retry-After"))
}

func TestLockedPhoneIsSentNoCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(signInPhone)
	enterWrongCodes(server, 5)
	server.Clock.Advance(time.Minute)

	requestSignInCode(server.NewAnonymousClient(), signInPhone).
		RequireError(http.StatusTooManyRequests, contract.ErrorCodePhoneLocked)
}

func TestLockoutEndsAfterTenMinutesWithFiveNewAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(signInPhone)
	enterWrongCodes(server, 5)

	server.Clock.Advance(10 * time.Minute)

	code := server.RequestCode(signInPhone)
	enterWrongCodes(server, 4)
	submitCode(server, code).RequireStatus(http.StatusCreated)
}

func TestResendKeepsTheFailureCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(signInPhone)
	enterWrongCodes(server, 4)
	server.Clock.Advance(time.Minute)

	server.RequestCode(signInPhone)

	enterWrongCodes(server, 1).RequireError(http.StatusTooManyRequests, contract.ErrorCodePhoneLocked)
}

func TestSignInResetsTheFailureCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(signInPhone)
	enterWrongCodes(server, 4)

	submitCode(server, code).RequireStatus(http.StatusCreated)

	server.RequestCode(signInPhone)
	enterWrongCodes(server, 4).RequireError(http.StatusUnprocessableEntity, contract.ErrorCodeWrongCode)
}

func TestConcurrentWrongCodesCannotExceedFive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(signInPhone)

	actual := submitCodeConcurrently(server, findWrongCode(server), 12)

	assert.Equal(t, map[contract.ErrorCode]int{contract.ErrorCodeWrongCode: 4, contract.ErrorCodePhoneLocked: 8}, actual)
}

func TestIncompleteCodeIsNotAFailure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(signInPhone)

	for range 5 {
		submitCode(server, code[:5]).RequireFieldError("code", contract.FieldErrorCodeTooShort)
	}

	submitCode(server, code).RequireStatus(http.StatusCreated)
}

func TestLockoutLeavesExistingSessionsAlone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn(signInPhone)
	server.RequestCode(signInPhone)

	enterWrongCodes(server, 5)

	user.Get("/me").RequireStatus(http.StatusOK)
}
