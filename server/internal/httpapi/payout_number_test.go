// Changing the payout number.

package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func requestPayoutNumberChange(server *apitest.Server, user apitest.User) contract.PayoutNumberRequest {
	server.Clock.Advance(time.Minute)
	user.Post("/instructor/payout-number/codes", nil).RequireStatus(http.StatusAccepted)
	code := server.StandIns.Sms.GetLatestCode(user.Phone)
	return contract.PayoutNumberRequest{Code: code, MomoNumber: "0701 999 888", MomoNetwork: contract.NetworkAIRTEL}
}

func TestPayoutNumberChangesWithACodeSentToTheAccountsPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()

	actual := apitest.Decode[contract.Application](
		author.Put("/instructor/payout-number", requestPayoutNumberChange(server, author)),
		http.StatusOK,
	)

	assert.Equal(t, "+256701999888", actual.MomoNumber)
	assert.Equal(t, contract.NetworkAIRTEL, actual.MomoNetwork)
}

func TestPayoutNumberCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	request := requestPayoutNumberChange(server, author)
	author.Put("/instructor/payout-number", request).RequireStatus(http.StatusOK)

	author.Put("/instructor/payout-number", request).RequireError(http.StatusUnprocessableEntity, contract.ErrorCodeCodeExpired)
}

func TestPayoutNumberChangeRefusesASignInCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	server.Clock.Advance(time.Minute)
	request := contract.PayoutNumberRequest{
		Code:        server.RequestCode(author.Phone),
		MomoNumber:  "0701999888",
		MomoNetwork: contract.NetworkAIRTEL,
	}

	author.Put("/instructor/payout-number", request).RequireError(http.StatusUnprocessableEntity, contract.ErrorCodeCodeExpired)

	assert.Equal(t, apitest.PayoutNumber, getOwnApplication(author).MomoNumber)
}

func TestMistypedPayoutNumberLeavesTheCodeUnused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateInstructor()
	request := requestPayoutNumberChange(server, author)
	mistyped := request
	mistyped.MomoNumber = "0701 999 88"

	author.Put("/instructor/payout-number", mistyped).RequireFieldError("momoNumber", contract.FieldErrorCodePhoneTooShort)

	author.Put("/instructor/payout-number", request).RequireStatus(http.StatusOK)
}

func TestPayoutNumberCodeNeedsAnApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateLearner().Post("/instructor/payout-number/codes", nil).
		RequireError(http.StatusForbidden, contract.ErrorCodeApplicationRequired)
}
