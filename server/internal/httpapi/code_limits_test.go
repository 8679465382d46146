package httpapi_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func requestSignInCode(client apitest.Client, phone string) apitest.Response {
	return client.Post("/auth/codes", contract.SignInCodeRequest{Phone: phone})
}

func TestResendWaitsSixtySeconds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(signInPhone)
	server.Clock.Advance(45 * time.Second)

	response := requestSignInCode(server.NewAnonymousClient(), signInPhone)

	assert.Equal(t, new(15), response.RequireError(http.StatusTooManyRequests, contract.ErrorCodeResendTooSoon).RetryAfterSec)
}

func TestConcurrentCodeRequestsSendOneSms(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	apitest.CountOutcomes(6, func(int) apitest.Response { return requestSignInCode(server.NewAnonymousClient(), signInPhone) })

	assert.Len(t, server.StandIns.Sms.ListMessages(signInPhone), 1)
}

func TestPhoneGetsFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		server.RequestCode(signInPhone)
		server.Clock.Advance(time.Minute)
	}

	refusal := requestSignInCode(server.NewAnonymousClient(), signInPhone).
		RequireError(http.StatusTooManyRequests, contract.ErrorCodeCodeLimitReached)

	require.Equal(t, new(55*60), refusal.RetryAfterSec)
	server.Clock.Advance(55 * time.Minute)
	server.RequestCode(signInPhone)
}

func TestTotalCodeLimitAppliesAcrossPhones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Settings{"CODES_PER_HOUR": "2"})

	actual := apitest.CountOutcomes(5, func(int) apitest.Response {
		return requestSignInCode(server.NewAnonymousClient(), server.GeneratePhone())
	})

	assert.Equal(t, map[contract.ErrorCode]int{"": 2, contract.ErrorCodeCodeLimitReached: 3}, actual)
}

func TestForwardedAddressFromAnUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Settings{"CODES_PER_IP_PER_HOUR": "1"})
	server.RequestCode(server.GeneratePhone())

	response := requestSignInCode(server.NewAnonymousClient().WithHeader("X-Forwarded-For", "192.0.2.1"), signInPhone)

	response.RequireError(http.StatusTooManyRequests, contract.ErrorCodeCodeLimitReached)
}

func TestBehindATrustedProxyEachSubscriberHasTheirOwnLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Settings{"CODES_PER_IP_PER_HOUR": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	requestFrom := func(address string) int {
		client := server.NewAnonymousClient().WithHeader("X-Forwarded-For", address)
		return requestSignInCode(client, server.GeneratePhone()).Status
	}

	assert.Equal(t, http.StatusAccepted, requestFrom("192.0.2.1"))
	assert.Equal(t, http.StatusAccepted, requestFrom("2001:db8::1"))
	assert.Equal(t, http.StatusTooManyRequests, requestFrom("192.0.2.1"))
	assert.Equal(t, http.StatusTooManyRequests, requestFrom("2001:db8::2"))
}

func TestFailedSmsIsReportedAndCanBeRetriedAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StandIns.Sms.SetError(errors.New("gateway is down"))
	requestSignInCode(server.NewAnonymousClient(), signInPhone).
		RequireError(http.StatusServiceUnavailable, contract.ErrorCodeSmsUnavailable)

	server.StandIns.Sms.SetError(nil)

	server.SignIn(signInPhone)
}

func TestCodeSmsUsesTheChosenLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	getTextAfterCode := func(language contract.Language) string {
		phone := server.GeneratePhone()
		server.NewAnonymousClient().Post("/auth/codes", contract.SignInCodeRequest{Phone: phone, Language: &language})
		return server.StandIns.Sms.ListMessages(phone)[0].Text[6:]
	}

	assert.NotEqual(t, getTextAfterCode(contract.LanguageEn), getTextAfterCode(contract.LanguageLg))
}

func TestForeignNumberIsNamedAsTheCause(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	requestSignInCode(client, "+254712345678").RequireFieldError("phone", contract.FieldErrorCodePhoneForeign)
}

func TestDeletingAnAccountDoesNotResetTheLimitOfItsAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Settings{"CODES_PER_IP_PER_HOUR": "1"})
	server.SignIn(signInPhone).Delete("/me").RequireStatus(http.StatusNoContent)

	response := requestSignInCode(server.NewAnonymousClient(), signInPhone)

	response.RequireError(http.StatusTooManyRequests, contract.ErrorCodeCodeLimitReached)
}
