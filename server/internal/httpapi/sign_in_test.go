package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

const signInPhone = "+256772123456"

func TestFirstSignInCreatesALearnerWithAnIncompleteProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	user := server.SignIn(signInPhone)

	actual := apitest.Decode[contract.User](user.Get("/me"), http.StatusOK)
	assert.Equal(t, contract.User{
		ID: user.ID, Phone: signInPhone, Enterprises: []contract.Category{},
		Role: contract.RoleLearner, Language: contract.LanguageEn, CreatedAt: apitest.StartTime,
	}, actual)
}

func TestSignInWithAnotherSpellingFindsTheSameUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.SignIn(signInPhone).ID
	code := server.RequestCode(signInPhone)

	response := server.NewAnonymousClient().Post("/auth/sessions", apitest.Object{
		"phone": "0772\u00a0123-456", "code": code[:3] + " " + code[3:],
	})

	assert.Equal(t, expected, apitest.Decode[contract.Session](response, http.StatusCreated).User.ID)
}

func TestLanguageOfTheSignInScreenBecomesTheUsersLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := contract.SessionRequest{
		Phone:    signInPhone,
		Code:     server.RequestCode(signInPhone),
		Language: new(contract.LanguageLg),
	}

	actual := apitest.Decode[contract.Session](server.NewAnonymousClient().Post("/auth/sessions", request), http.StatusCreated)

	assert.Equal(t, contract.LanguageLg, actual.User.Language)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(signInPhone)

	actual := submitCodeConcurrently(server, code, 6)

	assert.Equal(t, map[contract.ErrorCode]int{"": 1, contract.ErrorCodeCodeExpired: 5}, actual)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(signInPhone)

	server.Clock.Advance(10 * time.Minute)

	submitCode(server, code).RequireError(http.StatusUnprocessableEntity, contract.ErrorCodeCodeExpired)
}

func TestEarlierCodeStillWorksAfterAResend(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	earlierCode := server.RequestCode(signInPhone)
	server.Clock.Advance(time.Minute)

	server.RequestCode(signInPhone)

	submitCode(server, earlierCode).RequireStatus(http.StatusCreated)
}

func TestCodeOfAnotherPhoneIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := server.RequestCode(server.GeneratePhone())

	submitCode(server, code).RequireError(http.StatusUnprocessableEntity, contract.ErrorCodeCodeExpired)
}

func TestPayoutNumberCodeDoesNotSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	actor := server.GetActor(server.SignIn(signInPhone))

	require.NoError(t, server.Account.SendPayoutNumberCode(t.Context(), actor, "127.0.0.1"))

	response := submitCode(server, server.StandIns.Sms.GetLatestCode(signInPhone))
	response.RequireError(http.StatusUnprocessableEntity, contract.ErrorCodeCodeExpired)
}

func TestSignInCodeDoesNotChangeThePayoutNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	actor := server.GetActor(server.SignIn(signInPhone))

	err := server.Account.VerifyPayoutNumberCode(t.Context(), actor, server.RequestCode(signInPhone),
		func(*gorm.DB) error { return nil })

	assert.ErrorIs(t, err, account.ErrCodeExpired)
}

func submitCode(server *apitest.Server, code string) apitest.Response {
	return server.NewAnonymousClient().Post("/auth/sessions", contract.SessionRequest{Phone: signInPhone, Code: code})
}

// submitCodeConcurrently counts the responses by error code, which is empty for a success.
func submitCodeConcurrently(server *apitest.Server, code string, requestCount int) map[contract.ErrorCode]int {
	return apitest.CountOutcomes(requestCount, func(int) apitest.Response { return submitCode(server, code) })
}
