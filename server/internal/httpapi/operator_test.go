package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ensigo/server/internal/account"
	"ensigo/server/internal/apitest"
	"ensigo/server/internal/contract"
)

func TestReviewerRoleChangesApplyToAnOpenSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateLearner()

	require.NoError(t, server.Account.GrantReviewer(t.Context(), user.Phone))
	user.Get("/review/counts").RequireStatus(http.StatusOK)
	require.NoError(t, server.Account.RevokeReviewer(t.Context(), user.Phone))
	user.Get("/review/counts").RequireStatus(http.StatusForbidden)
}

func TestReviewerCanBeNamedBeforeTheirFirstSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.NoError(t, server.Account.GrantReviewer(t.Context(), "0772 123456"))

	assert.Equal(t, account.RoleReviewer, server.GetActor(server.SignIn(signInPhone)).Role)
}

func TestUserWhoTeachesCannotBecomeAReviewer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, user := range []apitest.User{server.CreateApplicant(), server.CreateInstructor()} {
		assert.ErrorIs(t, server.Account.GrantReviewer(t.Context(), user.Phone), account.ErrUserTeaches)
	}
}

func TestRevokingAReviewerNeverDemotesAnInstructor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.ErrorIs(t, server.Account.RevokeReviewer(t.Context(), server.CreateInstructor().Phone), account.ErrNotReviewer)
}

func TestPhoneChangeKeepsTheLibrary(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	buyer := server.CreateBuyer(server.PublishCourse(server.CreateInstructor()).ID)

	require.NoError(t, server.Account.ChangePhone(t.Context(), buyer.Phone, "0772 123456"))

	assert.Len(t, apitest.Decode[contract.LibraryCoursePage](server.SignIn(signInPhone).Get("/library"), http.StatusOK).Items, 1)
}

func TestPhoneChangeEndsTheAccessOfTheOldNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateLearner()

	require.NoError(t, server.Account.ChangePhone(t.Context(), user.Phone, signInPhone))

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.NotEqual(t, user.ID, server.SignIn(user.Phone).ID)
}

func TestPhoneChangeToAnotherAccountsNumberChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateLearner()

	err := server.Account.ChangePhone(t.Context(), user.Phone, server.CreateLearner().Phone)

	require.ErrorIs(t, err, account.ErrPhoneInUse)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestPhoneChangeOfAnUnknownNumberFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.ErrorIs(t, server.Account.ChangePhone(t.Context(), server.GeneratePhone(), signInPhone), account.ErrUnknownPhone)
}
